import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import Button from '@/components/common/Button';
import StatusView from '@/components/common/StatusView';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

type Props = { canWalk: boolean };

export default function EmptyRouteBook({ canWalk }: Props): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const navigation = useNavigation();

  const illustration = (
    <Svg width={208} height={136}>
      <Ellipse cx={104} cy={68} rx={104} ry={68} fill={colors.primaryTint} />
      <Path
        d="M40 102 C82 110 62 56 98 60 S156 84 162 42"
        fill="none"
        stroke={colors.primary}
        strokeWidth={6}
        strokeLinecap="round"
        strokeDasharray="8 13"
      />
      <Circle cx={40} cy={102} r={11} fill={colors.primary} />
      <Circle
        cx={162}
        cy={40}
        r={16}
        fill={colors.accent}
        stroke={colors.onAccent}
        strokeWidth={3}
      />
      <Circle cx={162} cy={40} r={5} fill={colors.onAccent} />
    </Svg>
  );

  return (
    <StatusView
      illustration={illustration}
      title={t('routes.book.empty.title')}
      message={t('routes.book.empty.message')}
    >
      {canWalk && (
        <Button
          label={t('routes.book.empty.action')}
          icon="magnify"
          onPress={() => navigation.navigate('Search')}
        />
      )}
    </StatusView>
  );
}
