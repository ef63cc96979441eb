import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, usePalette } from '../../theme';
import type { QueryState } from '../../types/query';
import { EmptyView } from './EmptyView';

/** Shown while `query.data` is undefined: a spinner, or an error with a retry. */
export function QueryFallback({ query }: { query: Omit<QueryState<unknown>, 'data'> }) {
  const palette = usePalette();
  if (!query.hasFailed) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={palette.brand.foreground}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyView
      icon="alert-circle"
      title="Couldn't load this"
      message="Nothing has been changed."
      action={{ label: 'Try again', onPress: query.reloadData }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xl },
});
