import { getTurnAwayDelayMs } from '@/domain/perception/cameraAim';

const UPRIGHT = { pitchDeg: 0, rollDeg: 0 };
const ON_ROUTE = { plan: { steps: [] }, offsetM: 50, travelHeadingDeg: 350 };

it('accepts a camera 45° from the direction of travel, across north, and no more', () => {
  expect(getTurnAwayDelayMs(UPRIGHT, 35, ON_ROUTE)).toBeNull();
  expect(getTurnAwayDelayMs(UPRIGHT, 36, ON_ROUTE)).toBe(1500);
});

it('ignores yaw while the direction of travel is unknown', () => {
  expect(getTurnAwayDelayMs(UPRIGHT, 180, { ...ON_ROUTE, travelHeadingDeg: null })).toBeNull();
});

it('ignores yaw while the compass is unreliable', () => {
  expect(getTurnAwayDelayMs(UPRIGHT, null, ON_ROUTE)).toBeNull();
});

it('allows 5 s more for the course to follow a turn when there is no route', () => {
  expect(getTurnAwayDelayMs(UPRIGHT, 90, { ...ON_ROUTE, plan: null, offsetM: null })).toBe(6500);
});
