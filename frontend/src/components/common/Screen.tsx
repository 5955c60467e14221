import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Heading from '@/components/common/Heading';
import IconButton from '@/components/common/IconButton';
import ScreenFrame from '@/components/common/ScreenFrame';
import ScrollBody from '@/components/common/ScrollBody';
import Text from '@/components/common/Text';
import VoiceCommandButton from '@/components/voice/VoiceCommandButton';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing } from '@/styles/theme';

type Props = {
  title: string;
  subtitle?: string | null;
  /** Shows a back button above the title. */
  onBack?: () => void;
  /** Shows a close button beside the title, for modal screens. */
  onClose?: () => void;
  /** False when `children` is a list that scrolls by itself. */
  isScrollable?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** The standard screen: a large title above scrolling content. */
export default function Screen({
  title,
  subtitle,
  onBack,
  onClose,
  isScrollable = true,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useFormatter();
  const insets = useSafeAreaInsets();

  const header = (
    <View style={[styles.header, !isScrollable && styles.fixedHeader]}>
      <View style={styles.row}>
        {onBack ? (
          <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
        ) : (
          <Heading>{title}</Heading>
        )}
        <View style={styles.controls}>
          <VoiceCommandButton />
          {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
        </View>
      </View>
      {onBack && <Heading>{title}</Heading>}
      {!!subtitle && <Text color="secondaryText">{subtitle}</Text>}
    </View>
  );
  const Body = isScrollable ? ScrollBody : View;

  return (
    <ScreenFrame footer={footer} onEscape={onClose ?? onBack}>
      <Body style={[styles.body, { marginTop: insets.top }]}>
        {header}
        {children}
      </Body>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  header: { gap: spacing.sm },
  fixedHeader: { padding: spacing.lg, paddingBottom: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', alignItems: 'center', gap: spacing.sm },
  controls: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
});
