import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, LabelledInput } from '../../../components/ui';
import { MIN_TARGET_SIZE, spacing } from '../../../theme';

export const SEARCH_DEBOUNCE_MS = 120;

/** Holds its own text, so a keystroke renders nothing else. `onSearch` must be stable. */
export function SearchField({ onSearch }: { onSearch(searchText: string): void }) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [onSearch, text]);

  return (
    <View style={styles.field}>
      <LabelledInput
        isLabelHidden
        role="searchbox"
        label="Search reflections"
        placeholder="Search"
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" color="softText" />
      </View>
      {text !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="softText"
            onPress={() => setText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingHorizontal: MIN_TARGET_SIZE },
  searchIcon: { position: 'absolute', left: spacing.smd, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
