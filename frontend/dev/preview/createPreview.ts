import type { Settings } from '@/domain/settings/settings';
import { socketChangeFeed } from '@/platform/account/socketChangeFeed';
import { createServices, type Services } from '@/services/createServices';
import { browserStorage } from '@dev/preview/browserStorage';
import { createPreviewNetwork } from '@dev/preview/previewNetwork';
import {
  createPreviewWalker,
  type PreviewWalker,
  type WalkerSettings,
} from '@dev/preview/previewWalker';
import StreetMapView from '@dev/preview/StreetMapView';
import { createSimulatedClock } from '@dev/simulation/simulatedClock';
import { createStandIns, type StandIns } from '@dev/standIns/createStandIns';

const TICK_MS = 100;

/** The starting state, which browser tests set as `window.previewOptions`. */
export type PreviewOptions = {
  apiUrl?: string;
  /** The phone's text size, where 1 is the default. */
  fontScale?: number;
  settings?: Partial<Settings>;
  permissions?: StandIns['permissions']['statuses'];
  walker?: Partial<WalkerSettings>;
};

/** What the control panel and browser tests operate, as `window.preview`. */
export type Preview = {
  services: Services;
  standIns: StandIns;
  walker: PreviewWalker;
  /** Fast-forwards the simulated clock, pausing while a request is in flight. */
  skipTime(durationMs: number): Promise<void>;
};

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    preview: Preview;
  }
}

export async function createPreview(options: PreviewOptions): Promise<Preview> {
  const clock = createSimulatedClock(Date.now());
  const network = createPreviewNetwork(() => standIns.isOnline.getState());
  const standIns: StandIns = createStandIns({
    apiUrl: options.apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000',
    httpAdapter: network.httpAdapter,
    clock,
    storage: browserStorage,
    MapView: StreetMapView,
  });
  standIns.changeFeed = socketChangeFeed;
  Object.assign(standIns.permissions.statuses, options.permissions);

  const services = await createServices(standIns);
  await services.settings.update(options.settings ?? {});
  const walker = createPreviewWalker(standIns, services);
  walker.settings.setState(options.walker ?? {});

  let lastAdvance = Promise.resolve();
  function advanceClock(durationMs: number): Promise<void> {
    lastAdvance = lastAdvance.then(() => clock.advance(durationMs));
    return lastAdvance;
  }
  setInterval(() => advanceClock(TICK_MS), TICK_MS);

  async function skipTime(durationMs: number): Promise<void> {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 1000) {
      await network.waitUntilIdle();
      await advanceClock(Math.min(remainingMs, 1000));
    }
  }

  return { services, standIns, walker, skipTime };
}
