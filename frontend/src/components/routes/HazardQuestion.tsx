import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import ActionButtons from '@/components/common/ActionButtons';
import Notice from '@/components/common/Notice';
import { HAZARD_ICONS } from '@/components/routes/hazardIcons';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

export default function HazardQuestion(): ReactNode {
  const { t } = useFormatter();
  const { hazardQuestion } = useServices();
  const hazard = useStore(hazardQuestion.store);
  if (!hazard) return null;

  return (
    <Notice icon={HAZARD_ICONS[hazard.type]} text={t(`routes.question.spoken.${hazard.type}`)}>
      <ActionButtons
        actions={[
          {
            label: t('routes.question.keep'),
            tone: 'accent',
            onPress: () => hazardQuestion.answer(true),
          },
          {
            label: t('routes.question.resolve'),
            tone: 'neutral',
            onPress: () => hazardQuestion.answer(false),
          },
        ]}
      />
    </Notice>
  );
}
