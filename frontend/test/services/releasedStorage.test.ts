import { countBreadcrumbs } from '@/domain/routes/recording';
import { readCheckpoint } from '@/services/account/syncCheckpoint';
import { createServices } from '@/services/createServices';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { createSimulatedClock } from '@dev/simulation/simulatedClock';
import version1 from '@test/fixtures/storage/version1.json';

const STORED_AT_MS = Date.UTC(2027, 0, 11, 9, 42);

let services;

describe('the storage of schema version 1', () => {
  beforeEach(async () => {
    const device = createSimulatedDevice({ clock: createSimulatedClock(STORED_AT_MS) });
    device.isOnline.setState(false);
    Object.entries(version1).forEach(([key, text]) => device.storage.items.set(key, text));
    services = await createServices(device);
  });

  test('keeps the settings', () => {
    expect(services.settings.store.getState()).toMatchObject(JSON.parse(version1.settings).value);
  });

  test('keeps every field of every route, tombstones included', async () => {
    const summaries = services.routeRepository.listSummaries();

    const records = await Promise.all(
      summaries.map(({ id }) => services.routeRepository.readRecord(id)),
    );

    const expectedRecords = Object.entries(version1)
      .filter(([key]) => key.startsWith('routes/record/'))
      .map(([, text]) => JSON.parse(text).value);
    expect(records).toMatchObject(expectedRecords);
  });

  test('keeps the session', () => {
    expect(services.account.store.getState()).toMatchObject({
      status: 'signedIn',
      user: { email: 'walker@example.org' },
    });
  });

  test('keeps the sync checkpoint', async () => {
    const { user } = services.account.store.getState();

    expect(await readCheckpoint(services.adapters.storage, user.id)).toMatchObject({ cursor: '1' });
  });

  test('keeps the interrupted walk', () => {
    expect(services.navigationSession.store.getState().interruptedWalk).toMatchObject({
      destination: { name: 'Central Library' },
      remainingM: expect.closeTo(232, 0),
    });
  });

  test('keeps the unsaved recording', () => {
    expect(services.walkRecorder.store.getState().recordings.map(countBreadcrumbs)).toEqual([9]);
  });

  test('keeps the requested model download', () => {
    expect(services.localModel.store.getState().status).toBe('waiting');
  });
});
