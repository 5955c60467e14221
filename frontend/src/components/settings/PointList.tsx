import type { ReactNode } from 'react';

import Card from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';

type Props = { points: { icon: IconName; title: string; text: string }[] };

/** A card of statements, each read as one element. */
export default function PointList({ points }: Props): ReactNode {
  return (
    <Card>
      {points.map(({ icon, title, text }) => (
        <ListRow key={icon} icon={icon} title={title} subtitle={text} />
      ))}
    </Card>
  );
}
