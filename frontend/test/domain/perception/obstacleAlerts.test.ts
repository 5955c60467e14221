import { getSpatialPosition, selectAlerts } from '@/domain/perception/obstacleAlerts';
import { INITIAL_TRACKER, updateTracker } from '@/domain/perception/tracking';
import { PERSON } from '@test/fixtures/perception/sightings';

const OPTIONS = { sensitivity: 'normal', hangingAlerts: true, isRoadsideMode: false };
const SIGN = { ...PERSON, label: 'stopSign', heightBand: 'head' };

function selectAlertsAt(timeMs, sightings, recentAlerts = [], nextId = 1) {
  const { tracks } = updateTracker({ ...INITIAL_TRACKER, nextId }, sightings, {
    timeMs,
    odometerM: 0,
    speedMps: 0,
  });
  return selectAlerts(tracks, { recentAlerts, describedTrackIds: new Set() }, OPTIONS, timeMs);
}

it.each([
  [45, 2, { pan: 0.5, gain: 0.6 }],
  [-120, 0, { pan: -1, gain: 1 }],
  [0, 4.5, { pan: 0, gain: 0.2 }],
])('pans a bearing of %d° and sets the gain for %d m', (bearingDeg, distanceM, expected) => {
  expect(getSpatialPosition({ ...PERSON, bearingDeg, distanceM })).toEqual(expected);
});

it('orders a hanging obstacle, then one in the path, then one beside it', () => {
  const alerts = selectAlertsAt(0, [
    { ...PERSON, bearingDeg: 25 },
    PERSON,
    { ...SIGN, distanceM: 2.5 },
  ]);

  expect(alerts.map(({ priority }) => priority)).toEqual([
    'hangingObstacle',
    'pathObstacle',
    'object',
  ]);
});

it('does not repeat a label and bearing within 3 s, even for a new track', () => {
  const recentAlerts = selectAlertsAt(0, [PERSON]);

  expect(selectAlertsAt(2999, [PERSON], recentAlerts, 2)).toEqual([]);
  expect(selectAlertsAt(3000, [PERSON], recentAlerts, 2)).toHaveLength(1);
});

it('announces the same label at another bearing at once', () => {
  expect(
    selectAlertsAt(200, [{ ...PERSON, bearingDeg: 20 }], selectAlertsAt(0, [PERSON]), 2),
  ).toHaveLength(1);
});

it('warns again at once when a hanging obstacle comes within 2.5 m', () => {
  const recentAlerts = selectAlertsAt(0, [SIGN]);

  expect(selectAlertsAt(500, [{ ...SIGN, distanceM: 2.4 }], recentAlerts)).toMatchObject([
    { priority: 'hangingObstacle' },
  ]);
});

it('waits for a second frame of an obstacle that only depth sees', () => {
  expect(selectAlertsAt(0, [{ ...PERSON, label: 'obstacle' }])).toEqual([]);
});
