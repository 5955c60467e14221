import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import ControlTile from '@/components/common/ControlTile';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

export default function MarkHazardControl(): ReactNode {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { hazardMarker, messages } = useServices();

  function openForm(): void {
    const mark = hazardMarker.createMark();
    if (mark) navigation.navigate('MarkHazard', { mark });
    else messages.showToast({ text: t('routes.hazard.noPosition'), tone: 'error' });
  }

  return <ControlTile icon="alert-plus" label={t('routes.hazard.mark')} onPress={openForm} />;
}
