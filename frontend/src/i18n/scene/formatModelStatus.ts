import type { TFunction } from 'i18next';

import type { LocalModelState } from '@/services/scene/localModel';

export function getDownloadPercent(receivedBytes: number, sizeBytes: number): number {
  return Math.min(100, Math.floor((receivedBytes / sizeBytes) * 100));
}

function formatSize(t: TFunction, sizeBytes: number): string {
  return t('scene.model.size', { megabytes: Math.ceil(sizeBytes / 100_000) / 10 });
}

export function formatModelStatus(t: TFunction, state: LocalModelState, sizeBytes: number): string {
  if (state.status === 'error') {
    const size = formatSize(t, state.reason === 'noSpace' ? state.requiredBytes : sizeBytes);
    return t(`scene.model.error.${state.reason}`, { size });
  }
  const percent = getDownloadPercent('receivedBytes' in state ? state.receivedBytes : 0, sizeBytes);
  return t(`scene.model.status.${state.status}`, { percent, size: formatSize(t, sizeBytes) });
}
