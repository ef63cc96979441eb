import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Column, Row, Text, Touchable, useCardStyles } from '../../../components/ui';
import { SETTING_LABELS } from '../../../content/labels';
import { formatRelativeDate } from '../../../lib/dates';
import { useStoreSelector } from '../../../store/hooks';
import { selectToday } from '../../../store/selectors';
import { layoutStyles } from '../../../theme';
import type { JournalEntry } from '../../../types/records';
import { COMFORT_LABELS, ComfortFace } from '../../comfort';

const PREVIEW_LINE_COUNT = 2;

export function EntryCard({ entry }: { entry: JournalEntry }) {
  const { card } = useCardStyles();
  const navigation = useNavigation();
  const today = useStoreSelector(selectToday);
  return (
    <Touchable
      onPress={() => navigation.navigate('JournalEditor', { entryId: entry.id })}
      style={card}
    >
      <Row gap="smd">
        <ComfortFace comfort={entry.comfort} size={44} />
        <View style={layoutStyles.fill}>
          <Text variant="heading">{formatRelativeDate(entry.date, today)}</Text>
          <Text variant="caption" color="softText">
            {COMFORT_LABELS[entry.comfort]} · {SETTING_LABELS[entry.setting]}
          </Text>
        </View>
      </Row>
      <Column gap="xs">
        {entry.who !== null && (
          <Text variant="label" color="brand" numberOfLines={PREVIEW_LINE_COUNT}>
            {entry.who}
          </Text>
        )}
        {entry.wentWell !== '' && <Text numberOfLines={PREVIEW_LINE_COUNT}>{entry.wentWell}</Text>}
        {entry.improve !== '' && (
          <Text color="softText" numberOfLines={PREVIEW_LINE_COUNT}>
            To improve: {entry.improve}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}
