import { redactError } from '../../src/native/redactError';

const HERMES_FRAME = '    at saveTrip (address at index.android.bundle:1:48213)';

function createHermesError(message, properties) {
  const stack = `Error: ${message}\n${HERMES_FRAME}`;
  return Object.assign(new Error(message), { stack }, properties);
}

it('replaces the message with the name and code', () => {
  const error = createHermesError('12 Elm St', { name: 'AppError', code: 'FILE_NOT_UTF8' });

  expect(redactError(error).message).toBe('AppError FILE_NOT_UTF8');
});

it('keeps only the frames of the stack', () => {
  expect(redactError(createHermesError('12 Elm St')).stack).toBe(`Error\n${HERMES_FRAME}`);
});

it('drops a message line that looks like a frame', () => {
  const error = createHermesError('Invalid title:\n    at home (Elm St:8:30)');

  expect(redactError(error).stack).toBe(`Error\n${HERMES_FRAME}`);
});

it('drops a name and a code that are not identifiers', () => {
  const error = createHermesError('', { name: 'Blue Ioniq', code: 'KM8KNDAF5NU000001' });

  expect(redactError(error).message).toBe('Error');
});

it('drops the other properties', () => {
  const error = createHermesError('Invalid', { value: { address: '12 Elm St' } });

  expect(redactError(error).value).toBeUndefined();
});

it('reports only the type of a value that is not an Error', () => {
  expect(redactError('12 Elm St').message).toBe('Thrown value of type string');
});
