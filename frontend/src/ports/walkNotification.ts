import type { Unsubscribe } from '@/ports/core';

export type WalkNotificationContent = { title: string; body: string };
export type RemoteAction = 'repeat' | 'end';

/** The ongoing notification on Android; the lock-screen media controls on iOS. */
export interface WalkNotification {
  /** Shows the notification, or updates it when it is already shown. */
  show(content: WalkNotificationContent, actionLabels: Record<RemoteAction, string>): void;
  hide(): void;
  /** Delivers presses on the notification and on the headset button. */
  watchActions(listener: (action: RemoteAction) => void): Unsubscribe;
}
