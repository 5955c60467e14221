import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import Section from '@/components/common/Section';
import SwitchRow from '@/components/common/SwitchRow';
import { useGestureAvailability } from '@/components/gestures/useGestureAvailability';
import { useFormatter } from '@/hooks/useFormatter';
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
  const chevron = <Icon name="chevron-right" />;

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
          <ListRow
            icon="motion-sensor"
            tone="warning"
            title={t('gestures.allowMotion')}
            accessory={chevron}
            onPress={() => permissions.request('motion')}
          />
        )}
        {isConnected && (
          <ListRow
            icon="head-check"
            title={t('gestures.test.title')}
            accessory={chevron}
            onPress={() => navigation.navigate('GestureTest')}
          />
        )}
      </Card>
    </Section>
  );
}
