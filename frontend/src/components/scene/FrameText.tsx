import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '@/components/common/Card';
import Icon, { type IconName } from '@/components/common/Icon';
import Text from '@/components/common/Text';
import PendingRow from '@/components/scene/PendingRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { formatFrame } from '@/i18n/scene/formatScene';
import type { FrameFailure, FrameResult } from '@/services/scene/describeFrame';
import { radii, spacing } from '@/styles/theme';

const FAILURE_ICONS: Record<FrameFailure, IconName> = {
  offline: 'cloud-off-outline',
  modelMissing: 'download',
  noCamera: 'camera-off',
  modelFailed: 'alert-circle',
};

type Props = { frame: FrameResult | null };

export default function FrameText({ frame }: Props): ReactNode {
  const formatter = useFormatter();
  const { colors } = useTheme();
  if (!frame) {
    return (
      <Card>
        <PendingRow label={formatter.t('scene.looking')} />
      </Card>
    );
  }

  const text = formatFrame(formatter, frame);
  if (!('failure' in frame)) {
    return (
      <Text variant="lead" style={styles.description}>
        {text}
      </Text>
    );
  }
  return (
    <View style={[styles.failure, { backgroundColor: colors.warningTint }]}>
      <Icon name={FAILURE_ICONS[frame.failure]} size={32} color="warning" />
      <Text variant="label" color="warning">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  description: { marginHorizontal: spacing.xs },
  failure: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
});
