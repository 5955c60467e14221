import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';

/**
 * Tells the walker of an error during a walk. A toast's speech would expire during a crossing, and
 * a screen reader does not speak for an app in the background, so in both cases `text` is queued.
 */
export function reportWalkError(
  { adapters, announcer, messages, navigationSession }: BaseServices & GuidanceServices,
  text: string,
): void {
  const isAtCrossing = Boolean(navigationSession.store.getState().walk?.crossingMode);
  if (adapters.isForeground.getState() && !isAtCrossing) {
    messages.showToast({ text, tone: 'error' });
    return;
  }
  announcer.announce({
    key: 'walkError',
    kind: 'message',
    priority: 'information',
    isResumable: true,
    getText: () => text,
  });
}
