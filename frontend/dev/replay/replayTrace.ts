import type { LocationFix } from '@/domain/geo/types';
import type { RoutePlan } from '@/domain/guidance/routePlan';
import type { Settings } from '@/domain/settings/settings';
import { createBaseServices } from '@/services/createBaseServices';
import { createGuidanceServices } from '@/services/guidance/createGuidanceServices';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { createSimulatedClock } from '@dev/simulation/simulatedClock';

/** Lets the prompts of the last fix be spoken, yet ends before the loss of GPS is announced. */
const DRAIN_DURATION_MS = 8000;

/** Times are in seconds from the first fix. */
export type ReplayLine = {
  startTimeS: number;
  endTimeS: number;
  kind: string;
  stepIndexes: number[];
  text: string;
};

/** Walks `plan` with the real session and scheduler, offline, and returns what was spoken. */
export async function replayTrace(
  plan: RoutePlan,
  fixes: LocationFix[],
  settings: Partial<Settings> = {},
): Promise<ReplayLine[]> {
  const startMs = fixes[0]!.timestampMs;
  const clock = createSimulatedClock(startMs);
  const device = createSimulatedDevice({ clock });
  device.isOnline.setState(false, true);
  const services = await createBaseServices(device);
  await services.settings.update(settings);
  const { navigationSession } = await createGuidanceServices(services);

  const destination = { ...plan.points.at(-1)!, name: 'your destination' };
  navigationSession.startWalk({ destination, plan, routeId: null });
  for (const fix of fixes) {
    await clock.advance(fix.timestampMs - clock.getNowMs());
    device.location.emitFix(fix);
  }
  await clock.advance(DRAIN_DURATION_MS);
  navigationSession.endWalk();

  const toSeconds = (timeMs: number): number => Math.round((timeMs - startMs) / 10) / 100;
  return device.transcript
    .getState()
    .map(({ startedAtMs, endedAtMs, kind, stepIndexes, text }) => ({
      startTimeS: toSeconds(startedAtMs),
      endTimeS: toSeconds(endedAtMs),
      kind,
      stepIndexes: stepIndexes
        .map((index) => plan.steps[index]!.index)
        .filter((index) => index >= 0),
      text,
    }));
}
