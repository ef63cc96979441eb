import { ListItem } from '../../../components/ui';
import { formatShortCitation } from '../../../content/sources';
import type { Source } from '../../../content/types';
import { SOURCE_KINDS } from '../lib/sourceKinds';

export function SourceItem({ source, onPress }: { source: Source; onPress(): void }) {
  const { icon, tone } = SOURCE_KINDS[source.kind];
  return (
    <ListItem
      isCard
      icon={icon}
      tone={tone}
      title={formatShortCitation(source)}
      subtitle={source.title}
      onPress={onPress}
    />
  );
}
