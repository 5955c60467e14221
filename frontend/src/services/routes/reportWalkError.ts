import type { BaseServices } from '@/services/createBaseServices';
import type { GuidanceServices } from '@/services/guidance/createGuidanceServices';

/**
 * Tells the walker of an error during a walk. At a crossing and in the background, `text` goes to
 * the announcer's queue, which holds it until the far kerb; a screen reader would speak at once.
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
