import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Chip from '@/components/common/Chip';
import { countBreadcrumbs } from '@/domain/routes/recording';
import { useCurrentRecording } from '@/hooks/routes/useRecordings';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

export default function RecordingChip(): ReactNode {
  const { t } = useFormatter();
  const recording = useCurrentRecording();
  const hasDraft = useStore(useServices().routeRepository.store, ({ visibleRoutes }) =>
    visibleRoutes.some(({ id }) => id === recording?.id),
  );
  // A Free walk is on its way to becoming a route only once a hazard has been marked.
  if (!recording || recording.hasArrived || !(recording.destination || hasDraft)) return null;

  const count = countBreadcrumbs(recording);
  return (
    <Chip
      icon="record-circle"
      tone="danger"
      label={t('routes.recording.chip', { total: count })}
      accessibleName={t('routes.recording.spoken', { count })}
    />
  );
}
