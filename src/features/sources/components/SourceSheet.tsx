import { BottomSheet, Column, Overline, Row, Tag, Text } from '../../../components/ui';
import { formatShortCitation } from '../../../content/sources';
import type { Source } from '../../../content/types';
import { getFindingHeading, SOURCE_KINDS } from '../lib/sourceKinds';

export function SourceSheet({ source, onClose }: { source: Source; onClose(): void }) {
  return (
    <BottomSheet title={formatShortCitation(source)} onClose={onClose}>
      <Row>
        <Tag {...SOURCE_KINDS[source.kind]} />
      </Row>
      <Column gap="xs">
        <Overline>{getFindingHeading(source)}</Overline>
        <Text variant="message">{source.finding}</Text>
      </Column>
      <Column gap="xs">
        <Overline>Its limits</Overline>
        <Text variant="message">{source.limits}</Text>
      </Column>
      <Column gap="xs">
        <Overline>Reference</Overline>
        <Text selectable variant="label">
          {source.title}
        </Text>
        <Text selectable variant="caption" color="softText">
          {source.authors} ({source.year}). {source.venue}.{source.doi && ` DOI ${source.doi}`}
        </Text>
      </Column>
    </BottomSheet>
  );
}
