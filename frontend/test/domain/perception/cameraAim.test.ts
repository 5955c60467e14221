import { appendCourse, isAimedAway } from '@/domain/perception/cameraAim';

const FREE_WALK = { plan: null, offsetM: null };

function isYawedAway(compassDeg, coursesDeg) {
  const aim = {
    pitchDeg: 0,
    rollDeg: 0,
    compassDeg,
    coursesDeg: coursesDeg.reduce(appendCourse, []),
  };
  return isAimedAway(aim, FREE_WALK);
}

it('accepts a camera 45° from the course, across north, and no more', () => {
  expect(isYawedAway(35, [350])).toBe(false);
  expect(isYawedAway(36, [350])).toBe(true);
});

it('ignores yaw once the walker stands', () => {
  expect(isYawedAway(180, [0, 0, null])).toBe(false);
});

it('ignores yaw while the compass is unreliable', () => {
  expect(isYawedAway(null, [0])).toBe(false);
});

it('ignores two outlying courses, but not three', () => {
  expect(isYawedAway(0, [0, 90, 90])).toBe(false);
  expect(isYawedAway(0, [0, 90, 90, 90])).toBe(true);
});

it('accepts a camera that the course has begun to turn towards', () => {
  expect(isYawedAway(90, [0, 0, 25])).toBe(false);
  expect(isYawedAway(270, [0, 0, 25])).toBe(true);
});
