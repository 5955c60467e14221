import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import Section from '@/components/common/Section';
import { useFormatter } from '@/hooks/useFormatter';

const LINKS = [
  { screen: 'SafetyNotice', topic: 'notice', icon: 'shield-alert-outline' },
  { screen: 'Mount', topic: 'mount', icon: 'cellphone' },
  { screen: 'Permissions', topic: 'permissions', icon: 'lock-open-outline' },
  { screen: 'Support', topic: 'support', icon: 'email-outline' },
  { screen: 'Credits', topic: 'credits', icon: 'heart-outline' },
] as const;

export default function HelpSettings(): ReactNode {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.sections.help')}>
      <Card>
        {LINKS.map(({ screen, topic, icon }) => (
          <LinkRow
            key={screen}
            icon={icon}
            title={t(`settings.${topic}.title`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Card>
    </Section>
  );
}
