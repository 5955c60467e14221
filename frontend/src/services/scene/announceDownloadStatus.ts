import { formatModelStatus } from '@/i18n/scene/formatModelStatus';
import type { BaseServices } from '@/services/createBaseServices';
import type { LocalModel } from '@/services/scene/localModel';

/** Speaks each change of the download's status, on any screen. */
export function announceDownloadStatus(
  { messages, getFormatter }: BaseServices,
  localModel: LocalModel,
): void {
  // The verification of a stored model at startup is not announced.
  let isStartupCheck = localModel.store.getState().status === 'verifying';

  localModel.store.subscribe((state, previousState) => {
    const isSilent =
      isStartupCheck || ['none', 'verifying', previousState.status].includes(state.status);
    isStartupCheck = false;
    if (isSilent) return;
    const { t } = getFormatter();
    const status = formatModelStatus(t, state, localModel.sizeBytes);
    messages.speak(t('scene.model.spokenStatus', { status }));
  });
}
