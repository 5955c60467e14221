import type { ReactNode } from 'react';

import HazardForm from '@/components/routes/HazardForm';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigators/stack';

export default function EditHazardScreen({ route }: ScreenProps<'EditHazard'>): ReactNode {
  const { t } = useFormatter();
  const { routeBook } = useServices();
  const { hazard } = route.params;

  return (
    <HazardForm
      title={t('routes.hazard.editTitle')}
      initialInput={{ type: hazard.type, note: hazard.note ?? '', temporary: hazard.temporary }}
      onSave={(input) => routeBook.editHazard(hazard, input)}
    />
  );
}
