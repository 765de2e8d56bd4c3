import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createOfflineApi, createConnectivity, createTokenStorage } from '../../test/adapters';
import { buildTrip, buildVehicle } from '../../test/factories';
import { fillFields, pressControl, renderApp } from '../../test/renderApp';
import { createItem, createSession, EMAIL } from '../../test/sync/devices';
import { createFakeServer, createHttpError } from '../../test/sync/fakeServer';

let server;

beforeEach(() => {
  server = createFakeServer();
});

function startApp(options) {
  const tokenStorage = createTokenStorage();
  const api = createOfflineApi(server.createApi(tokenStorage));
  return renderApp({ api, tokenStorage, ...options });
}

async function openSignInForm(options) {
  const adapters = await startApp({ records: { vehicles: [buildVehicle()] }, ...options });
  await pressControl('More', 'tab');
  await pressControl(/Sync is off/);
  return adapters;
}

async function requestCode(email = EMAIL) {
  await fillFields({ Email: email });
  await pressControl('Email me a code');
}

async function signIn(email = EMAIL) {
  await requestCode(email);
  await fillFields({ Code: server.readCode(email.trim()) });
}

async function expectHeading(name) {
  expect(await screen.findByRole('heading', { name })).toBeVisible();
}

describe('signing in', () => {
  test('from the first-run screen lands on the account’s records', async () => {
    const { api } = await createSession(server);
    await api.pushItems([
      createItem('vehicles', buildVehicle()),
      createItem('trips', buildTrip({ title: 'Coast weekend' })),
    ]);
    await startApp();
    await pressControl(/Sign in to sync/);
    await signIn();

    expect(await screen.findByText('Coast weekend')).toBeVisible();
  });

  test('leaves a notice on the home screen until the records have arrived', async () => {
    const { api } = await startApp();
    api.pullItems = () => new Promise(() => {});
    await pressControl(/Sign in to sync/);
    await signIn();
    await expectHeading('Syncing…');
    await pressControl('Back');

    expect(await screen.findByText('Getting your records…')).toBeVisible();
  });

  test('accepts an address with spaces and capitals', async () => {
    await openSignInForm();
    await signIn(' Driver@Example.com ');

    expect(await screen.findByText(EMAIL)).toBeVisible();
  });

  test('asks for a whole address', async () => {
    await openSignInForm();
    await requestCode('driver@example');

    expect(await screen.findByText(/^Enter an email address/)).toBeVisible();
  });

  test('explains a wrong code', async () => {
    await openSignInForm();
    await requestCode();
    await fillFields({ Code: '999999' });

    expect(await screen.findByText(/^That code is wrong or has expired/)).toBeVisible();
  });

  test('offers a new code after 30 seconds, which works when pasted with spaces', async () => {
    await openSignInForm();
    await requestCode();
    expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressControl('Send a new code');
    await fillFields({ Code: ' 100 001' });

    await expectHeading('Up to date');
  });
});

describe('the sync screen', () => {
  test('says when the phone is offline', async () => {
    const { connectivity } = await openSignInForm({ connectivity: createConnectivity() });
    await signIn();
    await act(async () => connectivity.setOnline(false));

    await expectHeading('You’re offline');
  });

  test('names the cause of a failure', async () => {
    const { api } = await openSignInForm();
    api.pushItems = () => Promise.reject(createHttpError(503, 'database_unavailable'));
    await signIn();

    await expectHeading('Couldn’t sync');
    expect(screen.getByText('The server has a problem right now.')).toBeVisible();
  });

  test('offers to sign in again after the server signs the phone out', async () => {
    await openSignInForm();
    await signIn();
    server.revokeAllTokens();
    await pressControl('Sync now');

    expect(await screen.findByText('This phone was signed out')).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('opens a rejected record, which syncs once corrected', async () => {
    await openSignInForm({ records: { vehicles: [buildVehicle({ batteryKwh: 0 })] } });
    await signIn();
    await expectHeading('1 record didn’t sync');
    await pressControl(/Blue Ioniq/);
    await fillFields({ 'Battery size': '64' });
    await pressControl('Save vehicle');

    await expectHeading('Up to date');
    expect(server.listRows(EMAIL)).toMatchObject([{ batteryKwh: 64 }]);
  });

  test('sends rejected records again on request', async () => {
    const { api } = await openSignInForm();
    jest.spyOn(api, 'pushItems').mockImplementationOnce(async ([{ table, rowId }]) => ({
      rejectedItems: [{ table, rowId, code: 'unknown_table' }],
    }));
    await signIn();
    await pressControl('Send again');

    await expectHeading('Up to date');
    expect(server.listRows(EMAIL)).toHaveLength(1);
  });

  test('warns about unsent changes before removing another account’s records', async () => {
    const { api } = await openSignInForm();
    api.pushItems = () => Promise.reject(createHttpError(503, 'database_unavailable'));
    await signIn();
    await pressControl(/Sign out/);
    const dialog = within(screen.getByLabelText('Sign out of sync?'));
    await act(async () => fireEvent.press(dialog.getByText('Sign out')));
    await signIn('other@example.com');
    await pressControl('Remove from this phone');

    expect(
      await screen.findByText(`1 change never synced to ${EMAIL} and will be lost for good.`),
    ).toBeVisible();
  });
});

test('a support message that cannot be sent stays in the form', async () => {
  await startApp();
  await pressControl('More', 'tab');
  await pressControl(/Settings/);
  await pressControl(/Contact support/);
  await fillFields({ Email: EMAIL, Message: 'How do I add a car?' });
  await pressControl('Send message');

  expect(await screen.findByText(/^Needs connection/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('How do I add a car?');
});
