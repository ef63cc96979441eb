import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconButton, ListItem, Row } from '../../../components/ui';
import { SETTING_ICONS } from '../../../content/labels';
import { layoutStyles, spacing } from '../../../theme';
import type { PrepList } from '../../../types/records';
import { formatListSummary } from '../lib/formatListSummary';

export interface PrepListAction {
  kind: 'rename' | 'delete';
  prepList: PrepList;
}

interface PrepListRowProps {
  prepList: PrepList;
  onSelectAction(action: PrepListAction): void;
}

/** The options expand inline because each opens a sheet, and iOS cannot chain two modals. */
export const PrepListRow = memo(function PrepListRow({
  prepList,
  onSelectAction,
}: PrepListRowProps) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [prepList.id]);

  function selectAction(kind: PrepListAction['kind']) {
    setIsExpanded(false);
    onSelectAction({ kind, prepList });
  }

  return (
    <Card>
      <Row gap="none" style={styles.summary}>
        <View style={layoutStyles.fill}>
          <ListItem
            icon={SETTING_ICONS[prepList.eventType]}
            title={prepList.name}
            subtitle={formatListSummary(prepList)}
            trailing={false}
            onPress={() => navigation.navigate('PocketCard', { prepListId: prepList.id })}
          />
        </View>
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'ellipsis-horizontal'}
          color="softText"
          label={`Options for ${prepList.name}`}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {isExpanded && (
        <Row canWrap>
          <Button
            variant="secondary"
            isCompact
            icon="pencil"
            label="Rename"
            onPress={() => selectAction('rename')}
            style={layoutStyles.grow}
          />
          <Button
            variant="destructive"
            isCompact
            icon="trash-outline"
            label="Delete"
            onPress={() => selectAction('delete')}
            style={layoutStyles.grow}
          />
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { marginRight: -spacing.sm },
});
