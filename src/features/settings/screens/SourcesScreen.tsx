import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenLayout, Text } from '../../../components/ui';
import { listSources } from '../../../content/sources';
import type { Source } from '../../../content/types';
import { spacing } from '../../../theme';
import { SourceItem, SourceSheet } from '../../sources';

function SourcesIntroduction() {
  return (
    <Text color="softText">
      The research and books behind the lessons. Their authors have no connection with Thaw.
    </Text>
  );
}

export function SourcesScreen() {
  const [openSource, setOpenSource] = useState<Source | null>(null);

  const renderSource = useCallback(
    ({ item: source }: ListRenderItemInfo<Source>) => (
      <View style={styles.item}>
        <SourceItem source={source} onPress={() => setOpenSource(source)} />
      </View>
    ),
    [],
  );

  return (
    <ScreenLayout title="Sources" exitButton="back" isScrollable={false}>
      <FlashList
        data={listSources()}
        keyExtractor={(source) => source.id}
        renderItem={renderSource}
        ListHeaderComponent={SourcesIntroduction}
        contentContainerStyle={styles.list}
      />
      {openSource && <SourceSheet source={openSource} onClose={() => setOpenSource(null)} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.md },
  item: { paddingTop: spacing.smd },
});
