import { act, screen } from '@testing-library/react-native';

import { createTestDatabase } from '../../test/database';
import { buildActiveTrip, buildTrip, buildVehicle } from '../../test/factories';
import { pressControl, renderApp } from '../../test/renderApp';

afterEach(() => jest.restoreAllMocks());

describe('when the database fails to open once', () => {
  async function renderWithFailure() {
    const database = await createTestDatabase({ vehicles: [buildVehicle()] });
    jest.spyOn(database, 'executeQuery').mockRejectedValueOnce(new Error('disk I/O error'));
    const adapters = await renderApp({ database });
    await screen.findByText('Couldn’t open your logbook');
    return adapters;
  }

  test('Retry opens the records', async () => {
    await renderWithFailure();
    await pressControl('Retry');

    expect(await screen.findByText('Blue Ioniq')).toBeVisible();
  });

  test('the failure is reported', async () => {
    const { crashReporter } = await renderWithFailure();

    expect(crashReporter.recordError).toHaveBeenCalledWith(new Error('disk I/O error'));
  });
});

test('a database from a newer app asks for an update', async () => {
  const database = await createTestDatabase();
  await database.executeBatch([{ sql: 'PRAGMA user_version = 999' }]);
  await renderApp({ database });

  expect(await screen.findByText(/Update the app/)).toBeVisible();
});

describe('when a screen throws', () => {
  async function renderWithUnknownPurpose() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const records = { vehicles: [buildVehicle()], trips: [buildTrip({ purpose: 'unknown' })] };
    const adapters = await renderApp({ records });
    await screen.findByText('Something went wrong');
    return adapters;
  }

  test('the person is told that the records are safe', async () => {
    await renderWithUnknownPurpose();

    expect(screen.getByText(/saved trips and charges are safe/)).toBeVisible();
  });

  test('the error is reported', async () => {
    const { crashReporter } = await renderWithUnknownPurpose();

    expect(crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError));
  });
});

test('an idle home screen runs no timer, even during a trip', async () => {
  await renderApp({ records: { vehicles: [buildVehicle()], trips: [buildActiveTrip()] } });
  await screen.findByText('Trip in progress');
  await act(() => jest.advanceTimersByTimeAsync(5 * 60_000));

  expect(jest.getTimerCount()).toBe(0);
});
