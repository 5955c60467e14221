import type { InstructionBanner } from '@/domain/guidance/banner';
import type { GuidanceEvent } from '@/domain/guidance/engine';
import type { GuidanceState, Phase } from '@/domain/guidance/guidanceState';
import type { Walk } from '@/domain/guidance/walk';
import { getWalkProgress } from '@/domain/guidance/walkProgress';
import { formatBanner } from '@/i18n/guidance/formatBanner';
import type { BaseServices } from '@/services/createBaseServices';
import { createGuidanceRunner } from '@/services/guidance/guidanceRunner';
import { createMapUpdater } from '@/services/guidance/mapUpdater';
import { createWalkNotifier } from '@/services/guidance/walkNotifier';
import { watchWalkSensors } from '@/services/guidance/walkSensors';

export type WalkIdentity = Pick<Walk, 'id' | 'routeId' | 'startedAtMs'>;

export type WalkListener = {
  onChange(walk: Walk, banner: InstructionBanner, phase: Phase): void;
  /** The walker confirmed End on the notification. */
  onEndRequest(): void;
};

/** One walk's subscriptions, from its start until `stop`. */
export interface ActiveWalk {
  dispatch(event: GuidanceEvent): void;
  stop(): void;
}

export function startActiveWalk(
  services: BaseServices,
  identity: WalkIdentity,
  phase: Phase,
  listener: WalkListener,
): ActiveWalk {
  const { announcer, settings, getFormatter } = services;
  const runner = createGuidanceRunner(services, phase, publishState);
  const { dispatch } = runner;
  const mapUpdater = createMapUpdater(services, identity.routeId ? phase.route : null, dispatch);
  const notifier = createWalkNotifier(services, {
    repeat: () => dispatch({ type: 'repeat', isRequested: true }),
    refresh: () => publishState(runner.getState()),
    end: listener.onEndRequest,
  });

  function publishState(state: GuidanceState): void {
    mapUpdater.update(state);
    const walk = {
      ...identity,
      ...getWalkProgress(state),
      isReplanning: mapUpdater.isReplanning(),
    };
    const banner = formatBanner(getFormatter(), state);
    notifier.update(walk, banner);
    listener.onChange(walk, banner, state.phase);
  }

  const subscriptions = [
    announcer.keepOutputOpen(),
    announcer.watchHeartbeat(() => dispatch({ type: 'tick' })),
    announcer.watchResume(() => dispatch({ type: 'repeat', isRequested: false })),
    settings.store.subscribe((preferences) => dispatch({ type: 'preferences', preferences })),
  ];
  dispatch({ type: 'start' });
  subscriptions.push(watchWalkSensors(services, runner));

  return {
    dispatch,
    stop: () => {
      runner.stop();
      mapUpdater.stop();
      notifier.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
