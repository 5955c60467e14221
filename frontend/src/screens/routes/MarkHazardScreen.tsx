import type { ReactNode } from 'react';

import HazardForm from '@/components/routes/HazardForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigators/stack';

export default function MarkHazardScreen({ route }: ScreenProps<'MarkHazard'>): ReactNode {
  const { t } = useFormatter();
  const { hazardMarker } = useServices();
  const { mark } = route.params;
  const street = mark.walk.streetName;

  return (
    <HazardForm
      title={t('routes.hazard.mark')}
      subtitle={street ? t('routes.hazard.hereOnStreet', { street }) : t('routes.hazard.here')}
      onSave={(input) => hazardMarker.saveMark(mark, input)}
    />
  );
}
