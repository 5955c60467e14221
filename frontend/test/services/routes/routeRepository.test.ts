import { createRouteRepository } from '@/services/routes/routeRepository';
import { createMemoryStorage } from '@dev/simulation/memoryStorage';
import { buildRoute, CREATED_AT, storeRoute } from '@test/support/routeFixtures';

async function openRepository(storage = createMemoryStorage()) {
  const repository = createRouteRepository(storage);
  await repository.load();
  const listNames = () => repository.store.getState().visibleRoutes.map(({ name }) => name);
  return { repository, storage, listNames };
}

test('a stored route survives a restart', async () => {
  const { repository, storage } = await openRepository();
  await storeRoute(repository, buildRoute());

  const restarted = await openRepository(storage);

  expect(await restarted.repository.readRecord('route-1')).toEqual({
    route: buildRoute(),
    isSynced: false,
  });
});

test('loading reads summaries and no record', async () => {
  const { repository, storage } = await openRepository();
  await storeRoute(repository, buildRoute());
  const getItem = jest.spyOn(storage, 'getItem');
  const multiGet = jest.spyOn(storage, 'multiGet');

  await openRepository(storage);

  expect(getItem).not.toHaveBeenCalledWith('routes/record/route-1');
  expect(multiGet.mock.calls).toEqual([[['routes/summary/route-1']]]);
});

test('an unreadable summary is rebuilt from its record', async () => {
  const { repository, storage } = await openRepository();
  await storeRoute(repository, buildRoute());
  storage.items.set('routes/summary/route-1', '{');

  expect((await openRepository(storage)).listNames()).toEqual(['Central Library']);
});

test('a kill between the record write and the summary write leaves no stale summary', async () => {
  const { repository, storage } = await openRepository();
  await storeRoute(repository, buildRoute());
  const setItem = storage.setItem;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(setItem).mockRejectedValueOnce(new Error());

  await storeRoute(repository, buildRoute({ name: 'Library' }));

  expect((await openRepository(storage)).listNames()).toEqual(['Library']);
});

test('an unreadable record is set aside and counted', async () => {
  const { repository, storage, listNames } = await openRepository();
  await storeRoute(repository, buildRoute());
  storage.items.set('routes/record/route-1', '{"schemaVersion":1,"va');

  expect(await repository.readRecord('route-1')).toBeNull();

  expect(listNames()).toEqual([]);
  expect(repository.store.getState().unreadableCount).toBe(1);
  expect(storage.items.get('unreadable/routes/record/route-1/0')).toBe('{"schemaVersion":1,"va');
});

test('a failed write rejects and keeps the stored route', async () => {
  const { repository, storage, listNames } = await openRepository();
  await storeRoute(repository, buildRoute());
  storage.isFull = true;

  await expect(storeRoute(repository, buildRoute({ name: 'Library' }))).rejects.toThrow('full');

  expect(listNames()).toEqual(['Central Library']);
  expect((await openRepository(storage)).listNames()).toEqual(['Central Library']);
});

test('an invalid record is refused before it replaces a valid one', async () => {
  const { repository } = await openRepository();
  await storeRoute(repository, buildRoute());

  await expect(storeRoute(repository, buildRoute({ lengthM: NaN }))).rejects.toThrow('lengthM');

  expect((await repository.readRecord('route-1')).route).toEqual(buildRoute());
});

test('concurrent updates each see the previous result', async () => {
  const { repository } = await openRepository();
  await storeRoute(repository, buildRoute());
  const countWalk = ({ route }) => ({
    route: { ...route, walkCount: route.walkCount + 1 },
    isSynced: false,
  });

  await Promise.all([1, 2, 3].map(() => repository.updateRecord('route-1', countWalk)));

  expect(repository.listSummaries()[0].walkCount).toBe(3);
});

test('tombstones and the routes of another account are stored but not shown', async () => {
  const { repository, listNames } = await openRepository();
  await storeRoute(repository, buildRoute({ id: 'a', name: 'Own', ownerId: 'user-1' }));
  await storeRoute(repository, buildRoute({ id: 'b', name: 'Foreign', ownerId: 'user-2' }));
  await storeRoute(repository, buildRoute({ id: 'c', name: 'Deleted', deletedAt: CREATED_AT }));

  repository.setOwner('user-1');

  expect(listNames()).toEqual(['Own']);
  expect(repository.listSummaries()).toHaveLength(3);
});

test('a failed read sets the status and a retry recovers', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error());
  const { repository } = await openRepository(storage);
  expect(repository.store.getState().status).toBe('failed');

  await repository.load();

  expect(repository.store.getState().status).toBe('ready');
});

test('an acknowledged unreadable record is kept and not reported again', async () => {
  const storage = createMemoryStorage();
  storage.items.set('routes/record/route-1', '{');
  const { repository } = await openRepository(storage);

  await repository.acknowledgeUnreadable();

  expect((await openRepository(storage)).repository.store.getState().unreadableCount).toBe(0);
  expect(storage.items.get('unreadable/routes/record/route-1/0')).toBe('{');
});
