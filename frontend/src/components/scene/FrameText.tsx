import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Card from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import Notice from '@/components/common/Notice';
import Text from '@/components/common/Text';
import PendingRow from '@/components/scene/PendingRow';
import { useFormatter } from '@/hooks/useFormatter';
import { formatFrame } from '@/i18n/scene/formatScene';
import type { FrameFailure, FrameResult } from '@/services/scene/describeFrame';
import { spacing } from '@/styles/theme';

const FAILURE_ICONS: Record<FrameFailure, IconName> = {
  offline: 'cloud-off-outline',
  modelMissing: 'download',
  noCamera: 'camera-off',
  modelFailed: 'alert-circle',
};

type Props = { frame: FrameResult | null };

export default function FrameText({ frame }: Props): ReactNode {
  const formatter = useFormatter();
  if (!frame) {
    return (
      <Card>
        <PendingRow label={formatter.t('scene.looking')} />
      </Card>
    );
  }

  const text = formatFrame(formatter, frame);
  if ('failure' in frame) return <Notice icon={FAILURE_ICONS[frame.failure]} text={text} />;
  return (
    <Text variant="lead" style={styles.description}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ description: { marginHorizontal: spacing.xs } });
