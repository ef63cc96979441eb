import { Column, Icon, Row, Text, Touchable, useCardStyles } from '../../../components/ui';
import { formatShortCitation } from '../../../content/sources';
import type { Source } from '../../../content/types';
import { layoutStyles } from '../../../theme';
import { SOURCE_KINDS } from '../lib/sourceKinds';

/** Unlike `ListItem`, it gives a long title the card's full width. */
export function SourceItem({ source, onPress }: { source: Source; onPress(): void }) {
  const styles = useCardStyles();
  const { label, icon, tone } = SOURCE_KINDS[source.kind];
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <Column gap="xs">
        <Row gap="xs">
          <Icon name={icon} size={14} color={tone} />
          <Text variant="overline" color={tone} style={layoutStyles.fill}>
            {label}
          </Text>
          <Icon name="chevron-forward" size={18} color="softText" />
        </Row>
        <Text variant="heading">{formatShortCitation(source)}</Text>
        <Text variant="caption" color="softText">
          {source.title}
        </Text>
      </Column>
    </Touchable>
  );
}
