import type { ReactNode } from 'react';
import { I18nManager, StyleSheet } from 'react-native';
import { Bar } from 'react-native-progress';

import AccessibleGroup from '@/components/common/AccessibleGroup';
import { useDirection } from '@/hooks/useDirection';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

const BAR_HEIGHT = 10;

type Props = { percent: number };

export default function DownloadProgress({ percent }: Props): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  // The bar follows the system's direction, which can differ from the app's language.
  const isMirrored = (useDirection() === 'rtl') !== !!I18nManager.isRTL;
  return (
    <AccessibleGroup
      role="progressbar"
      label={t('scene.model.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={isMirrored && styles.mirrored}
    >
      <Bar
        animated={false}
        progress={percent / 100}
        width={null}
        height={BAR_HEIGHT}
        borderRadius={BAR_HEIGHT / 2}
        borderWidth={0}
        color={colors.primary}
        unfilledColor={colors.primaryTint}
      />
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
