import { applyRemoteRoute, clampTimestamps, mergeRoute } from '@/domain/sync/mergeRoute';
import { buildHazard, buildRoute } from '@test/support/routeFixtures';

const formatHour = (hour) => new Date(Date.UTC(2027, 0, 5, hour)).toISOString();
const buildVersion = (hour, overrides = {}) =>
  buildRoute({ ownerId: 'user', updatedAt: formatHour(hour), ...overrides });
const buildTombstone = (hour) => buildVersion(hour, { deletedAt: formatHour(hour) });
const buildNote = (id, hour, note) => buildHazard({ id, note, updatedAt: formatHour(hour) });

test.each([
  [1, 'Remote'],
  [2, 'Remote'],
  [3, 'Local'],
])('a local edit at hour %i against a remote one at hour 2 gives %s', (hour, expectedName) => {
  const remote = buildVersion(2, { name: 'Remote' });

  expect(mergeRoute(remote, buildVersion(hour, { name: 'Local' })).name).toBe(expectedName);
});

test('each hazard keeps its own newest version', () => {
  const remote = buildVersion(9, { hazards: [buildNote('a', 2, 'New'), buildNote('b', 1, 'Old')] });
  const localHazards = [
    buildNote('a', 1, 'Old'),
    buildNote('b', 2, 'New'),
    buildNote('c', 1, 'Own'),
  ];

  const { hazards } = mergeRoute(remote, buildVersion(1, { hazards: localHazards }));

  expect(hazards.map(({ note }) => note)).toEqual(['New', 'New', 'Own']);
});

test('a newer remote tombstone removes the record', () => {
  expect(
    applyRemoteRoute({ route: buildVersion(1), isSynced: false }, buildTombstone(2)),
  ).toBeNull();
});

test('a hazard marked after the deletion keeps the route and queues it', () => {
  const route = buildVersion(1, { hazards: [buildNote('a', 3, 'Later')] });

  expect(applyRemoteRoute({ route, isSynced: false }, buildTombstone(2))).toEqual({
    route,
    isSynced: false,
  });
});

test("another account's copy of a route is not merged into this account's", () => {
  const route = buildVersion(9, { ownerId: 'other', hazards: [buildNote('a', 9, 'Private')] });
  const remote = buildVersion(1);

  expect(applyRemoteRoute({ route, isSynced: false }, remote).route).toBe(remote);
});

test('clamping changes only the timestamps after the limit', () => {
  const route = buildVersion(1, { hazards: [buildNote('a', 9, null)] });

  const { updatedAt, hazards } = clampTimestamps(route, formatHour(5));

  expect([updatedAt, hazards[0].updatedAt]).toEqual([formatHour(1), formatHour(5)]);
});
