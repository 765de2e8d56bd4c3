import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import RedactionBoundary from '../../src/native/RedactionBoundary';

function FailingComponent() {
  throw new TypeError('12 Elm St');
}

afterEach(() => {
  global.__DEV__ = true;
});

it('renders its children', () => {
  render(<Text>Trips</Text>, { wrapper: RedactionBoundary });

  expect(screen.getByText('Trips')).toBeOnTheScreen();
});

it.each([
  ['a release', false, /^TypeError$/],
  ['a debug build', true, /^12 Elm St$/],
])('rethrows a render error with the message of %s', (description, isDebug, expectedMessage) => {
  global.__DEV__ = isDebug;

  expect(() => render(<FailingComponent />, { wrapper: RedactionBoundary })).toThrow(
    expectedMessage,
  );
});
