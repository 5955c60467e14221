import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ScreenFrame from '@/components/common/ScreenFrame';
import ScrollBody from '@/components/common/ScrollBody';
import PositionStatusView from '@/components/plan/PositionStatusView';
import SearchField from '@/components/plan/SearchField';
import SearchResults from '@/components/plan/SearchResults';
import SearchStatus from '@/components/plan/SearchStatus';
import SearchSuggestions from '@/components/plan/SearchSuggestions';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePositionStatus } from '@/hooks/usePositionStatus';
import type { ScreenProps } from '@/navigators/stack';
import { spacing } from '@/styles/theme';

const TYPING_DEBOUNCE_MS = 300;

export default function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactNode {
  const insets = useSafeAreaInsets();
  const positionStatus = usePositionStatus();
  const [text, setText] = useState(route.params?.query ?? '');
  const [appliedParams, setAppliedParams] = useState(route.params);
  const query = useDebouncedValue(text.trim(), TYPING_DEBOUNCE_MS);

  // A voice command can send a new query to the open screen.
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    setText(route.params?.query ?? '');
  }

  function renderContent(): ReactNode {
    if (positionStatus !== 'ready') {
      return (
        <SearchStatus>
          <PositionStatusView status={positionStatus} />
        </SearchStatus>
      );
    }
    if (query === '') return <SearchSuggestions onSelect={setText} />;
    return <SearchResults query={query} />;
  }

  return (
    <ScreenFrame onEscape={navigation.goBack}>
      <View style={[styles.header, { marginTop: insets.top }]}>
        <SearchField text={text} onChangeText={setText} onBack={navigation.goBack} />
      </View>
      <ScrollBody keyboardDismissMode="on-drag">{renderContent()}</ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.md, paddingBottom: spacing.xs } });
