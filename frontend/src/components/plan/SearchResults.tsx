import type { ReactNode } from 'react';

import StatusView from '@/components/common/StatusView';
import PlaceList from '@/components/plan/PlaceList';
import RequestErrorView from '@/components/plan/RequestErrorView';
import SearchStatus from '@/components/plan/SearchStatus';
import VoiceCommandButton from '@/components/voice/VoiceCommandButton';
import { usePlaceSearch } from '@/hooks/queries/placeQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { useSpokenMessage } from '@/hooks/useSpokenMessage';

const MAX_QUERY_LENGTH = 200;

type Props = { query: string };

export default function SearchResults({ query }: Props): ReactNode {
  const { t } = useFormatter();
  const isTooLong = [...query].length > MAX_QUERY_LENGTH;
  const { data: places, error, isFetching, refetch } = usePlaceSearch(query, !isTooLong);
  const title = places?.length ? t('plan.search.resultCount', { count: places.length }) : null;
  useSpokenMessage(title);

  function renderStatus(): ReactNode {
    if (isTooLong) {
      return (
        <StatusView
          isSpoken
          icon="text-long"
          tone="warning"
          title={t('plan.search.tooLong', { limit: MAX_QUERY_LENGTH })}
        />
      );
    }
    if (error && !isFetching) return <RequestErrorView error={error} onRetry={refetch} />;
    if (!places) return <StatusView title={t('plan.search.searching')} />;
    return (
      <StatusView
        isSpoken
        icon="map-search"
        title={t('plan.search.noResults.title')}
        message={t('plan.search.noResults.message')}
      />
    );
  }

  if (!places || !title) return <SearchStatus>{renderStatus()}</SearchStatus>;
  return <PlaceList title={title} places={places} control={<VoiceCommandButton />} />;
}
