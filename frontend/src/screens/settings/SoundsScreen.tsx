import type { ReactNode } from 'react';

import Card from '@/components/common/Card';
import Icon, { type IconName } from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import Screen from '@/components/common/Screen';
import Section from '@/components/common/Section';
import type { Earcon } from '@/domain/announcements/announcement';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigators/stack';

type Sound = Earcon | 'beacon';

const ICONS: Record<Sound, IconName> = {
  turnLeft: 'arrow-left-top',
  turnRight: 'arrow-right-top',
  confirm: 'check',
  crossing: 'walk',
  arrival: 'flag-checkered',
  beacon: 'access-point',
  hangingObstacle: 'sign-real-estate',
  obstacle: 'alert-outline',
  hazard: 'traffic-cone',
  offRoute: 'map-marker-off-outline',
  notice: 'message-text-outline',
  speechFailure: 'account-voice-off',
};

const GROUPS = [
  { name: 'warnings', sounds: ['hangingObstacle', 'obstacle', 'hazard', 'offRoute'] },
  { name: 'route', sounds: ['turnLeft', 'turnRight', 'confirm', 'crossing', 'beacon', 'arrival'] },
  { name: 'other', sounds: ['notice', 'speechFailure'] },
] as const;

export default function SoundsScreen({ navigation }: ScreenProps<'Sounds'>): ReactNode {
  const { t } = useFormatter();
  const { soundSamples } = useServices();
  const hasSpatialAudio = useSetting('spatialAudio');

  function getDescription(sound: Sound): string {
    return sound === 'beacon' && !hasSpatialAudio
      ? t('settings.sounds.beacon.needsSpatialAudio')
      : t(`settings.sounds.${sound}.text`);
  }

  return (
    <Screen
      title={t('settings.sounds.title')}
      subtitle={t('settings.sounds.subtitle')}
      onBack={navigation.goBack}
    >
      {GROUPS.map(({ name, sounds }) => (
        <Section key={name} title={t(`settings.sounds.groups.${name}`)}>
          <Card>
            {sounds.map((sound) => (
              <ListRow
                key={sound}
                icon={ICONS[sound]}
                tone={name === 'warnings' ? 'warning' : 'primary'}
                title={t(`settings.sounds.${sound}.title`)}
                subtitle={getDescription(sound)}
                accessory={<Icon name="play-circle" size={36} color="primary" />}
                onPress={() =>
                  sound === 'beacon' ? soundSamples.playBeacon() : soundSamples.playEarcon(sound)
                }
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
