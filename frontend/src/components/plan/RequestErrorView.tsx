import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getErrorCode } from '@/api/httpClient';
import Button from '@/components/common/Button';
import StatusView from '@/components/common/StatusView';
import { useFormatter } from '@/hooks/useFormatter';

const EXPLAINED_CODES = [
  'outside_map',
  'too_far_from_path',
  'no_path',
  'route_too_long',
  'rate_limited',
] as const;

type Props = { error: unknown; onRetry: () => void };

/** A failed search or directions request, in plain words. */
export default function RequestErrorView({ error, onRetry }: Props): ReactNode {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const code = EXPLAINED_CODES.find((explainedCode) => explainedCode === getErrorCode(error));

  if (code) {
    return (
      <StatusView
        isSpoken
        icon="map-marker-question"
        tone="warning"
        title={t(`plan.errors.${code}.title`)}
        message={t(`plan.errors.${code}.message`)}
      >
        {code === 'rate_limited' ? (
          <Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />
        ) : (
          <Button label={t('plan.errors.goBack')} onPress={() => navigation.goBack()} />
        )}
      </StatusView>
    );
  }
  return (
    <StatusView isSpoken icon="cloud-off-outline" tone="warning" title={t('plan.errors.offline')}>
      <Button
        label={t('plan.errors.openRouteBook')}
        icon="book-open-page-variant"
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'RouteBook' }))}
      />
      <Button label={t('common.tryAgain')} tone="text" icon="refresh" onPress={onRetry} />
    </StatusView>
  );
}
