import type { SimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { type GpsReceiver, readExactFix } from '@dev/simulation/gpsError';
import { simulateWalk } from '@dev/simulation/walker';
import { type MeterPoint, toCoordinate } from '@test/support/buildPlan';

export type WalkOptions = { speedMps?: number; receiver?: GpsReceiver };

/** Delivers one fix a second along `vertices`, from the first to the last, at 1.2 m/s. */
export async function walkPath(
  device: SimulatedDevice,
  vertices: MeterPoint[],
  { speedMps = 1.2, receiver = readExactFix }: WalkOptions = {},
) {
  for (const pose of simulateWalk(vertices.map(toCoordinate), speedMps)) {
    device.location.emitFix(receiver(pose, device.clock.getNowMs()));
    await device.clock.advance(1000);
  }
}

/** Delivers one fix a second at `point` for `durationS` seconds. */
export async function standAt(
  device: SimulatedDevice,
  point: MeterPoint,
  durationS: number,
  receiver: GpsReceiver = readExactFix,
) {
  const pose = { ...toCoordinate(point), headingDeg: 0, speedMps: 0 };
  for (let second = 0; second < durationS; second += 1) {
    device.location.emitFix(receiver(pose, device.clock.getNowMs()));
    await device.clock.advance(1000);
  }
}

/** Lists vertices on one line: `createPath([0, 0], [0, 100])`. */
export function createPath(...vertices: MeterPoint[]): MeterPoint[] {
  return vertices;
}
