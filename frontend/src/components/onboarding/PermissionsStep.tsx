import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import StepLayout from '@/components/onboarding/StepLayout';
import type { StepProps } from '@/components/onboarding/steps';
import PermissionRow from '@/components/settings/PermissionRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { type Permission, PERMISSIONS } from '@/ports/permissions';

export default function PermissionsStep({ navigation }: StepProps): ReactNode {
  const { t } = useFormatter();
  const { adapters, messages, permissions } = useServices();
  // The microphone is requested at the first dictation, where its purpose is plain.
  const listedPermissions = PERMISSIONS.filter(
    (permission) => permission !== 'microphone' && adapters.permissions.isNeeded(permission),
  );
  const goNext = (): void => navigation.navigate('MountStep');

  const request = useMutation({
    mutationFn: async () => {
      const refusedPermissions: Permission[] = [];
      const statuses = permissions.store.getState();
      // The system shows one prompt at a time.
      for (const permission of listedPermissions) {
        if (statuses[permission] !== 'undetermined') continue;
        if ((await permissions.request(permission)) !== 'granted')
          refusedPermissions.push(permission);
      }
      return refusedPermissions;
    },
    onSuccess: (refusedPermissions) => {
      if (refusedPermissions.length === 0) return goNext();
      messages.speak(
        refusedPermissions.map((name) => t(`settings.permissions.${name}.refused`)).join(' '),
      );
    },
    networkMode: 'always',
  });

  const footer = (
    <Button
      label={t('common.continue')}
      isBusy={request.isPending}
      onPress={request.isIdle ? request.mutate : goNext}
    />
  );

  return (
    <StepLayout
      title={t('onboarding.permissions.title')}
      text={t('onboarding.permissions.text')}
      footer={footer}
    >
      <Card>
        {listedPermissions.map((permission) => (
          <PermissionRow key={permission} permission={permission} canRequestAlone={false} />
        ))}
      </Card>
    </StepLayout>
  );
}
