import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Action } from '@/components/common/ActionButtons';
import ActionRow from '@/components/common/ActionRow';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import { HAZARD_ICONS } from '@/components/routes/hazardIcons';
import type { Hazard } from '@/domain/routes/savedRoute';
import { useRouteChange } from '@/hooks/routes/useRouteChange';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

type Props = { hazard: Hazard };

export default memo(function HazardRow({ hazard }: Props): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { routeBook } = useServices();
  const { runChange } = useRouteChange();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const isActive = hazard.status === 'active';
  const name = t(
    hazard.type === 'other' ? 'routes.hazard.otherTitle' : `routes.hazard.types.${hazard.type}`,
  );
  const details = [
    hazard.note,
    isActive ? hazard.temporary && t('routes.hazard.temporary') : t('routes.hazard.resolved'),
  ].filter(Boolean);
  const statusAction = isActive ? 'resolve' : 'reopen';
  const openEditor = (): void => navigation.navigate('EditHazard', { hazard });

  function toggleStatus(): void {
    const change = isActive ? routeBook.resolveHazard : routeBook.confirmHazard;
    const successText = t(isActive ? 'routes.hazard.resolvedMessage' : 'routes.hazard.kept');
    void runChange(() => change(hazard), { successText });
  }

  function deleteHazard(): void {
    setIsConfirmingDeletion(false);
    void runChange(() => routeBook.deleteHazard(hazard), {
      successText: t('routes.hazard.delete.done'),
    });
  }

  const actions: Action[] = [
    {
      label: t('routes.hazard.edit'),
      accessibleName: t('routes.hazard.editNamed', { name }),
      onPress: openEditor,
    },
    {
      label: t(`routes.hazard.${statusAction}`),
      accessibleName: t(`routes.hazard.${statusAction}Named`, { name }),
      onPress: toggleStatus,
    },
    {
      label: t('common.delete'),
      accessibleName: t('routes.actions.deleteNamed', { name }),
      onPress: () => setIsConfirmingDeletion(true),
    },
  ];

  return (
    <View style={isActive && { backgroundColor: colors.warningTint }}>
      <ActionRow
        icon={isActive ? HAZARD_ICONS[hazard.type] : 'check'}
        tone={isActive ? 'accent' : 'primary'}
        title={name}
        subtitle={details.join('\n')}
        label={[
          t('routes.hazard.spoken', { type: t(`routes.hazard.types.${hazard.type}`) }),
          ...details,
        ].join(', ')}
        onPress={openEditor}
        actions={actions.map((action) => ({ ...action, tone: isActive ? 'neutral' : 'primary' }))}
      />
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={t('routes.hazard.delete.title')}
          message={t('routes.hazard.delete.message')}
          confirmLabel={t('routes.hazard.delete.confirm')}
          onConfirm={deleteHazard}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </View>
  );
});
