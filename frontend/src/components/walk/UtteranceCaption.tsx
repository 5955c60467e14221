import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import AccessibleGroup from '@/components/common/AccessibleGroup';
import Icon from '@/components/common/Icon';
import Text from '@/components/common/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing } from '@/styles/theme';

/** An old distance or obstacle on screen would be read as current. */
const CAPTION_DURATION_MS = 6000;

/** The latest announcement as text, while it is spoken and shortly after. */
export default function UtteranceCaption(): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { announcer, adapters } = useServices();
  const { latestUtterance, isSpeaking } = useStore(announcer.store);
  const [expiredUtterance, setExpiredUtterance] = useState(latestUtterance);

  useEffect(() => {
    if (isSpeaking) return;
    return adapters.clock.setTimer(() => setExpiredUtterance(latestUtterance), CAPTION_DURATION_MS);
  }, [adapters, latestUtterance, isSpeaking]);

  if (!latestUtterance || latestUtterance.kind === 'message') return null;
  if (!isSpeaking && latestUtterance === expiredUtterance) return null;
  const { text } = latestUtterance;
  return (
    <AccessibleGroup
      label={t('walk.latestAnnouncement', { text })}
      style={[styles.caption, { backgroundColor: colors.text }]}
    >
      {!hasLargeText && <Icon name="volume-high" color="background" />}
      <Text variant="announcement" color="background">
        {text}
      </Text>
    </AccessibleGroup>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
});
