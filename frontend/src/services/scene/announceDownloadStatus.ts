import { formatModelStatus } from '@/i18n/scene/formatModelStatus';
import type { BaseServices } from '@/services/createBaseServices';
import type { LocalModel } from '@/services/scene/localModel';

/** Says each change of a download's status, on whatever screen the user is by then. */
export function announceDownloadStatus(
  { messages, getFormatter }: BaseServices,
  localModel: LocalModel,
): void {
  // The check of a stored model at every start is not news.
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
