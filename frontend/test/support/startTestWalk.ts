import { encode } from '@mapbox/polyline';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { RoutePlan } from '@/domain/guidance/routePlan';
import type { Settings } from '@/domain/settings/settings';
import type { WalkRequest } from '@/services/guidance/navigationSession';
import { createSimulatedDevice } from '@dev/simulation/createSimulatedDevice';
import { buildWalkRequest, ROUTE_L } from '@test/support/buildPlan';
import { createTestServices } from '@test/support/createTestServices';

/** Returns the body of a reply, or null for a network error. */
export type Responder = (config: InternalAxiosRequestConfig) => object | null | Promise<object>;

type Options = { settings?: Partial<Settings>; respond?: Responder };

const GUIDANCE_KINDS =
  /^(depart|prepare|execute|confirm|progress|crossing|intersection|missedTurn|wrongWay|offRoute|backOnRoute|guideBack|findingRoute|gps.+|pathEnd|arrival|repeat|freeWalk|mapUnavailable|end)$/;

export function toDirectionsReply({ points, ...plan }: RoutePlan) {
  return { ...plan, polyline: encode(points.map(({ lat, lon }) => [lat, lon])) };
}

/** Starts the real services on a simulated device whose server answers with `respond`. */
export async function createWalkFixture({ settings = {}, respond = () => null }: Options = {}) {
  const requests: InternalAxiosRequestConfig[] = [];
  const httpAdapter: AxiosAdapter = async (config) => {
    requests.push(config);
    const data = await respond(config);
    if (!data) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  };
  const { services, device } = await createTestServices(createSimulatedDevice({ httpAdapter }));
  await services.settings.update(settings);
  const session = services.navigationSession;

  /** Returns what guidance has said, without other features' announcements. */
  const getLines = (...kinds: string[]) =>
    device.transcript
      .getState()
      .filter(({ kind }) => (kinds.length ? kinds.includes(kind) : GUIDANCE_KINDS.test(kind)));
  const getTexts = (...kinds: string[]) => getLines(...kinds).map(({ text }) => text);
  /** Returns how far a walker at `speedMps` has come at `timeMs`, counted from the walk's start. */
  const getWalkedM = (timeMs: number, speedMps = 1.2) =>
    ((timeMs - getWalk().startedAtMs) / 1000) * speedMps;
  const getWalk = () => session.store.getState().walk!;
  const getBanner = () => session.store.getState().banner!;
  return {
    services,
    device,
    session,
    requests,
    getLines,
    getTexts,
    getWalkedM,
    getWalk,
    getBanner,
  };
}

/** Starts a walk, by default along route L. */
export async function startTestWalk(
  request: WalkRequest = buildWalkRequest(ROUTE_L),
  options: Options = {},
) {
  const fixture = await createWalkFixture(options);
  fixture.session.startWalk(request);
  return fixture;
}
