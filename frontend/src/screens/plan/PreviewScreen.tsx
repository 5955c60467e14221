import type { ReactNode } from 'react';

import Heading from '@/components/common/Heading';
import StatusView from '@/components/common/StatusView';
import MapScreen from '@/components/map/MapScreen';
import PositionStatusView from '@/components/plan/PositionStatusView';
import RequestErrorView from '@/components/plan/RequestErrorView';
import RouteOverview from '@/components/plan/RouteOverview';
import StartWalkButton from '@/components/plan/StartWalkButton';
import StepPager from '@/components/plan/StepPager';
import StepRow from '@/components/plan/StepRow';
import SaveAsRouteButton from '@/components/routes/SaveAsRouteButton';
import type { RouteStep } from '@/domain/guidance/routePlan';
import { useDirections } from '@/hooks/queries/directionQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { usePositionStatus } from '@/hooks/usePositionStatus';
import type { ScreenProps } from '@/navigators/stack';

export default function PreviewScreen({ navigation, route }: ScreenProps<'Preview'>): ReactNode {
  const { destination } = route.params;
  const { t } = useFormatter();
  const positionStatus = usePositionStatus();
  const {
    data: plan,
    error,
    isFetching,
    refetch,
  } = useDirections(destination, positionStatus === 'ready');

  function renderContent(): ReactNode {
    if (plan) {
      return (
        <>
          <RouteOverview plan={plan} />
          <StepPager plan={plan} />
        </>
      );
    }
    if (positionStatus !== 'ready') return <PositionStatusView status={positionStatus} />;
    if (error && !isFetching) return <RequestErrorView error={error} onRetry={refetch} />;
    return <StatusView title={t('plan.preview.planning')} />;
  }

  const points = plan?.points ?? [destination];
  const start = plan?.steps[0];
  const walker = start ? { lat: start.lat, lon: start.lon, headingDeg: start.bearingDeg } : null;

  return (
    <MapScreen<RouteStep>
      map={{ points, focus: points, hazards: [], walker }}
      onBack={navigation.goBack}
      list={
        plan && {
          title: t('plan.preview.allSteps'),
          items: plan.steps,
          getKey: ({ index }) => String(index),
          renderItem: (step) => <StepRow plan={plan} step={step} />,
        }
      }
      footer={
        plan && (
          <>
            <StartWalkButton destination={destination} plan={plan} />
            <SaveAsRouteButton destination={destination} plan={plan} />
          </>
        )
      }
    >
      <Heading variant="heading">{destination.name}</Heading>
      {renderContent()}
    </MapScreen>
  );
}
