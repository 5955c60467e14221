import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Heading from '@/components/common/Heading';
import HeroScreen from '@/components/common/HeroScreen';
import IconButton from '@/components/common/IconButton';
import Logo from '@/components/common/Logo';
import Text from '@/components/common/Text';
import WrapRow from '@/components/common/WrapRow';
import HomeTile from '@/components/home/HomeTile';
import LocationLine from '@/components/home/LocationLine';
import NearbyPlaces from '@/components/home/NearbyPlaces';
import SearchLauncher, { SEARCH_OVERLAP } from '@/components/home/SearchLauncher';
import WalkCard from '@/components/home/WalkCard';
import RecentRoutes from '@/components/routes/RecentRoutes';
import VoiceCommandButton from '@/components/voice/VoiceCommandButton';
import { useSurroundings } from '@/hooks/queries/placeQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { usePositionStatus } from '@/hooks/usePositionStatus';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/styles/theme';

export default function HomeScreen(): ReactNode {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const { navigationSession, permissions, routeRepository } = useServices();
  const positionStatus = usePositionStatus();
  const isWalking = useStore(navigationSession.store, ({ walk }) => walk !== null);
  const routeCount = useStore(routeRepository.store, ({ visibleRoutes }) => visibleRoutes.length);
  const isFocused = useIsFocused();
  const { data, isError } = useSurroundings(positionStatus === 'ready' && isFocused);
  const surroundings = isError || positionStatus !== 'ready' ? undefined : data;
  const canNavigate = positionStatus !== 'denied';

  const hero = (
    <>
      <View style={styles.brand}>
        <Logo size={34} />
        <Text variant="button" color="onHero" maxFontSizeMultiplier={1.2} style={styles.name}>
          Waychime
        </Text>
        <VoiceCommandButton />
        <IconButton
          icon="cog"
          tone="hero"
          label={t('common.tabs.settings')}
          voiceLabel={null}
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
        />
      </View>
      <Heading color="onHero">{t('home.title')}</Heading>
      <View style={canNavigate && styles.location}>
        <LocationLine status={positionStatus} street={surroundings?.streetName ?? null} />
      </View>
    </>
  );

  return (
    <HeroScreen hero={hero}>
      {canNavigate ? (
        <SearchLauncher onSearch={(query) => navigation.navigate('Search', { query })} />
      ) : (
        <Card variant="padded">
          <Text>{t('home.locationDenied')}</Text>
          <Button
            label={t('plan.position.allow')}
            icon="crosshairs-gps"
            onPress={() => permissions.request('location')}
          />
        </Card>
      )}
      <WalkCard />
      <WrapRow gap={spacing.md}>
        {canNavigate && (
          <HomeTile
            icon="book-open-page-variant"
            title={t('common.tabs.routeBook')}
            subtitle={
              routeCount > 0
                ? t('home.savedRoutes', { count: routeCount })
                : t('home.routeBookDetail')
            }
            onPress={() => navigation.navigate('Tabs', { screen: 'RouteBook' })}
          />
        )}
        {!isWalking && (
          <HomeTile
            icon="radar"
            tone="warning"
            title={t('walk.freeWalk')}
            subtitle={t('home.freeWalkDetail')}
            onPress={navigationSession.startFreeWalk}
          />
        )}
      </WrapRow>
      {canNavigate && <RecentRoutes />}
      <NearbyPlaces places={surroundings?.places ?? []} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexGrow: 1 },
  location: { marginBottom: SEARCH_OVERLAP - spacing.sm },
});
