import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  type Event,
  EventType,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';

import type { AndroidAudioSystem } from '@/platform/audio/nativeModules';
import type { SystemTexts } from '@/ports/device';
import type {
  RemoteAction,
  WalkNotification,
  WalkNotificationContent,
} from '@/ports/walkNotification';

const NOTIFICATION_ID = 'walk';
const ACTIONS: RemoteAction[] = ['repeat', 'end'];
/** The drawable that expo-location's config plugin generates. */
const SMALL_ICON = 'location_foreground_service_icon';

/** Call this while the bundle loads, as Notifee requires of its service and event handlers. */
export function createAndroidWalkNotification(
  audioSystem: AndroidAudioSystem,
  getTexts: () => SystemTexts,
): WalkNotification {
  const listeners = new Set<(action: RemoteAction) => void>();
  const mutex = new Mutex();
  let shownContent: string | null = null;
  let finishService: (() => void) | undefined;

  function emitAction(action: RemoteAction): void {
    [...listeners].forEach((listener) => listener(action));
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const action = ACTIONS.find((id) => id === detail.pressAction?.id);
    if (type === EventType.ACTION_PRESS && action) emitAction(action);
  }

  async function displayNotification(
    { title, body }: WalkNotificationContent,
    actionLabels: Record<RemoteAction, string>,
  ): Promise<void> {
    const channelId = await notifee.createChannel({
      id: NOTIFICATION_ID,
      name: getTexts().notificationChannel,
      importance: AndroidImportance.LOW,
    });
    await notifee.displayNotification({
      id: NOTIFICATION_ID,
      title: escapeHtml(title),
      body: escapeHtml(body),
      android: {
        channelId,
        asForegroundService: true,
        // Not the location type, which would fail on a Free walk without that permission.
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
        ],
        category: AndroidCategory.NAVIGATION,
        visibility: AndroidVisibility.PUBLIC,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        smallIcon: SMALL_ICON,
        pressAction: { id: 'default' },
        actions: ACTIONS.map((id) => ({ title: actionLabels[id], pressAction: { id } })),
      },
    });
  }

  async function removeNotification(): Promise<void> {
    finishService?.();
    await notifee.stopForegroundService();
  }

  // The service runs as a headless task, which keeps JavaScript and background audio alive.
  notifee.registerForegroundService(() => new Promise((resolve) => (finishService = resolve)));
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  audioSystem.addListener('onHeadsetButton', () => emitAction('repeat'));

  return {
    show: (content, actionLabels) => {
      const serializedContent = JSON.stringify([content, actionLabels]);
      if (serializedContent === shownContent) return;
      if (shownContent === null) void audioSystem.setHeadsetButtonEnabled(true);
      shownContent = serializedContent;
      void mutex.runExclusive(() => displayNotification(content, actionLabels));
    },
    hide: () => {
      if (shownContent === null) return;
      shownContent = null;
      void audioSystem.setHeadsetButtonEnabled(false);
      void mutex.runExclusive(removeNotification);
    },
    watchActions: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Notifee renders title and body as HTML, and they contain names from the map and the user. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}
