import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import Section from '@/components/common/Section';
import SwitchRow from '@/components/common/SwitchRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useGestureAvailability } from '@/hooks/useGestureAvailability';
import { useServices } from '@/hooks/useServices';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';

export default function HeadGestureSettings(): ReactNode {
  const { t } = useFormatter();
  const { permissions } = useServices();
  const navigation = useNavigation();
  const isEnabled = useSetting('headGestures');
  const updateSettings = useUpdateSettings();
  const availability = useGestureAvailability();
  const isConnected = availability === 'connected';

  return (
    <Section title={t('gestures.title')}>
      <Card>
        <SwitchRow
          icon="earbuds"
          title={t('gestures.toggle')}
          subtitle={t(`gestures.availability.${availability}`)}
          isOn={isEnabled && isConnected}
          isDisabled={!isConnected}
          onChange={(headGestures) => updateSettings({ headGestures })}
        />
        {availability === 'noPermission' && (
          <LinkRow
            icon="motion-sensor"
            tone="warning"
            title={t('gestures.allowMotion')}
            onPress={() => permissions.request('motion')}
          />
        )}
        {isConnected && (
          <LinkRow
            icon="head-check"
            title={t('gestures.test.title')}
            onPress={() => navigation.navigate('GestureTest')}
          />
        )}
      </Card>
    </Section>
  );
}
