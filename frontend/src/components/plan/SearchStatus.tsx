import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import VoiceCommandButton from '@/components/voice/VoiceCommandButton';

type Props = { children: ReactNode };

/** A state of Search that has no list, with the voice button where a list's heading has it. */
export default function SearchStatus({ children }: Props): ReactNode {
  return (
    <>
      <View style={styles.controls}>
        <VoiceCommandButton />
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({ controls: { alignItems: 'flex-end' } });
