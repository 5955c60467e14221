import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import Text from '@/components/common/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useSpokenMessage } from '@/hooks/useSpokenMessage';

/** The way back to a running walk, or the offer to resume one that the app was closed during. */
export default function WalkCard(): ReactNode {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { navigationSession } = useServices();
  const isWalking = useStore(navigationSession.store, ({ walk }) => walk !== null);
  const name = useStore(navigationSession.store, ({ walk }) => walk?.destination?.name);
  const interruptedWalk = useStore(navigationSession.store, (state) => state.interruptedWalk);
  const offer =
    interruptedWalk && t('home.interruptedWalk.title', { name: interruptedWalk.destination.name });
  useSpokenMessage(offer);

  if (isWalking) {
    return (
      <Card>
        <LinkRow
          icon="navigation"
          tone="accent"
          title={t('home.currentWalk.title')}
          subtitle={name ? t('home.currentWalk.toDestination', { name }) : t('walk.freeWalk')}
          onPress={() => navigation.navigate('Navigate')}
        />
      </Card>
    );
  }
  if (!offer) return null;
  return (
    <Card variant="padded">
      <Text variant="button">{offer}</Text>
      <Button
        label={t('home.interruptedWalk.resume')}
        icon="navigation"
        onPress={navigationSession.resumeInterruptedWalk}
      />
      <Button
        label={t('home.interruptedWalk.discard')}
        tone="text"
        onPress={navigationSession.discardInterruptedWalk}
      />
    </Card>
  );
}
