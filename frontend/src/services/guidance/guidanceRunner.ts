import { getBeacon } from '@/domain/guidance/beacon';
import { shouldHoldAnnouncements } from '@/domain/guidance/crossingMode';
import { advanceGuidance, createGuidanceState, type GuidanceEvent } from '@/domain/guidance/engine';
import { hasPosition } from '@/domain/guidance/gpsSignal';
import type { GuidanceState, Phase } from '@/domain/guidance/guidanceState';
import type { Prompt } from '@/domain/guidance/prompt';
import { getPromptDelivery } from '@/domain/guidance/promptDelivery';
import { formatPrompt } from '@/i18n/guidance/formatPrompt';
import type { BaseServices } from '@/services/createBaseServices';

const KEY_PREFIX = 'guidance/';

/** Holds the engine's state for one walk, and sounds what the engine decides. */
export interface GuidanceRunner {
  getState(): GuidanceState;
  dispatch(event: GuidanceEvent): void;
  /** Silences the walk. Later events are ignored. */
  stop(): void;
}

export function createGuidanceRunner(
  { adapters: { clock }, announcer, settings, getFormatter }: BaseServices,
  phase: Phase,
  onChange: (state: GuidanceState) => void,
): GuidanceRunner {
  let state = createGuidanceState(phase, settings.store.getState(), clock.getNowMs());
  let isStopped = false;

  function announcePrompt(prompt: Prompt): void {
    const { route } = state.phase;
    const delivery = getPromptDelivery(prompt, route);
    // Step indexes mean nothing on the route that a replan brings.
    const isStale = (): boolean => 'stepIndexes' in prompt && state.phase.route !== route;
    announcer.announce({
      ...delivery,
      key: KEY_PREFIX + delivery.key,
      getText: () => (isStale() ? null : formatPrompt(getFormatter(), state, prompt)),
      onFinish: (outcome) => {
        if (prompt.kind === 'progress' && outcome === 'spoken') {
          dispatchEvent({ type: 'progressSpoken' });
        }
      },
    });
  }

  function dispatchEvent(event: GuidanceEvent): void {
    if (isStopped) return;
    const previous = state;
    const update = advanceGuidance(previous, event, clock.getNowMs());
    state = update.state;
    // While fixes arrive, a tick changes nothing that is heard or shown.
    if (event.type === 'tick' && hasPosition(state.signal)) return;
    // A warning must not wait behind the remaining sentences of advice that it overrules.
    if (state.phase.name === 'away' && previous.phase.name === 'following') {
      announcer.cancel(KEY_PREFIX);
    }
    announcer.setCrossing(shouldHoldAnnouncements(state));
    update.prompts.forEach(announcePrompt);
    announcer.setBeacon(getBeacon(state));
    if (!isStopped) onChange(state);
  }

  return {
    getState: () => state,
    dispatch: dispatchEvent,
    stop: () => {
      isStopped = true;
      announcer.cancel(KEY_PREFIX);
      announcer.setBeacon(null);
      announcer.setCrossing(false);
    },
  };
}
