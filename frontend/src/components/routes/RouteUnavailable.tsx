import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import Button from '@/components/common/Button';
import Screen from '@/components/common/Screen';
import StatusView from '@/components/common/StatusView';
import ReadFailureView from '@/components/routes/ReadFailureView';
import type { SavedRouteState } from '@/hooks/routes/useSavedRoute';
import { useFormatter } from '@/hooks/useFormatter';

type Props = { state: Exclude<SavedRouteState, { status: 'ready' }> };

/** The whole screen while a route is being read, or when it cannot be. */
export default function RouteUnavailable({ state }: Props): ReactNode {
  const { t } = useFormatter();
  const navigation = useNavigation();

  return (
    <Screen title={t('routes.detail.title')} onBack={navigation.goBack}>
      {state.status === 'loading' && <StatusView title={t('routes.detail.loading')} />}
      {state.status === 'missing' && (
        <StatusView
          icon="map-marker-off"
          title={t('routes.detail.missing.title')}
          message={t('routes.detail.missing.message')}
        >
          <Button
            label={t('plan.errors.openRouteBook')}
            onPress={() => navigation.navigate('Tabs', { screen: 'RouteBook' }, { pop: true })}
          />
        </StatusView>
      )}
      {state.status === 'failed' && (
        <ReadFailureView title={t('routes.detail.failed')} onRetry={state.retry} />
      )}
    </Screen>
  );
}
