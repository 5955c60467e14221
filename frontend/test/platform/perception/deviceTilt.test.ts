import { DeviceMotion } from 'expo-sensors';

import { watchDeviceTilt } from '@/platform/perception/deviceTilt';

jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

const STEP_JOLT = { x: 1, y: -2, z: 3 };

function emitMeasurement(measurement) {
  const listener = jest.fn();
  watchDeviceTilt(listener);
  DeviceMotion.addListener.mock.lastCall[0](measurement);
  return listener;
}

it.each([
  ['upright', [0, -9.8, 0], { pitchDeg: 0, rollDeg: 0 }],
  ['with its camera 30° down', [0, -8.487, -4.9], { pitchDeg: -30, rollDeg: 0 }],
  ['on its right side', [9.8, 0, 0], { pitchDeg: 0, rollDeg: 90 }],
])('reads a phone that is %s, whatever the jolt of a step', (_name, [x, y, z], expected) => {
  const accelerationIncludingGravity = {
    x: x + STEP_JOLT.x,
    y: y + STEP_JOLT.y,
    z: z + STEP_JOLT.z,
  };

  const listener = emitMeasurement({ acceleration: STEP_JOLT, accelerationIncludingGravity });

  expect(listener).toHaveBeenCalledWith({
    pitchDeg: expect.closeTo(expected.pitchDeg, 1),
    rollDeg: expect.closeTo(expected.rollDeg, 1),
  });
});

it('skips a measurement that lacks a sensor', () => {
  expect(emitMeasurement({ acceleration: STEP_JOLT })).not.toHaveBeenCalled();
});
