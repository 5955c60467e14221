import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import Card from '@/components/common/Card';
import ListRow from '@/components/common/ListRow';
import Section from '@/components/common/Section';
import type { RouteSummary } from '@/domain/routes/routeSummary';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

const MAX_ROW_COUNT = 20;
const REASON_KEYS_BY_CODE = new Map<string | null, ParseKeys>([
  ['too_many_hazards', 'account.sync.reasons.tooManyHazards'],
  ['too_many_routes', 'account.sync.reasons.tooManyRoutes'],
]);

type Props = { routes: RouteSummary[] };

export default function UnsyncedRoutes({ routes }: Props): ReactNode {
  const { t } = useFormatter();
  const refusals = useStore(useServices().account.syncStore, (state) => state.refusals);
  const refusalCodes = new Map(refusals.map(({ summary, code }) => [summary.id, code]));
  const shownRoutes = [...routes]
    .sort((first, second) => +refusalCodes.has(second.id) - +refusalCodes.has(first.id))
    .slice(0, MAX_ROW_COUNT);
  const hiddenCount = routes.length - shownRoutes.length;

  function renderRoute({ id, name, deletedAt }: RouteSummary): ReactNode {
    const title = deletedAt === null ? name : t('account.sync.deletedRoute');
    const code = refusalCodes.get(id);
    if (code === undefined) {
      const subtitle = t('account.sync.reasons.waiting');
      return <ListRow key={id} icon="clock-outline" title={title} subtitle={subtitle} />;
    }
    const subtitle = t(REASON_KEYS_BY_CODE.get(code) ?? 'account.sync.reasons.refused');
    return <ListRow key={id} icon="alert" tone="warning" title={title} subtitle={subtitle} />;
  }

  return (
    <Section title={t('account.sync.unsyncedSection')}>
      <Card>
        {shownRoutes.map(renderRoute)}
        {hiddenCount > 0 && (
          <ListRow
            icon="dots-horizontal"
            title={t('account.sync.moreRoutes', { count: hiddenCount })}
          />
        )}
      </Card>
    </Section>
  );
}
