import type { Unsubscribe } from '@/ports/core';

/** Makes a subscription that is still starting removable at once. */
export function subscribeAsync(
  subscription: Promise<{ remove(): void }>,
  onError: () => void,
): Unsubscribe {
  let isSubscribed = true;
  const startedSubscription = subscription.catch(() => {
    if (isSubscribed) onError();
  });
  return () => {
    if (isSubscribed) void startedSubscription.then((started) => started?.remove());
    isSubscribed = false;
  };
}
