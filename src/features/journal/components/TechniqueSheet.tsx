import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Button,
  Column,
  Icon,
  IconBox,
  Row,
  Text,
  Touchable,
} from '../../../components/ui';
import { listTrackLessons } from '../../../content/lessons';
import { listTracks } from '../../../content/tracks';
import type { Track } from '../../../content/types';
import { layoutStyles, spacing } from '../../../theme';
import { TechniqueChips, type TechniqueSelection } from './TechniqueChips';

/** Every technique, grouped by track. One track is expanded at a time. */
export function TechniqueSheet({
  onClose,
  ...selection
}: TechniqueSelection & { onClose(): void }) {
  const [expandedTrackId, setExpandedTrackId] = useState<string | null>(null);
  return (
    <BottomSheet title="Techniques you used" onClose={onClose}>
      <Column>
        {listTracks().map((track) => (
          <TrackSection
            key={track.id}
            {...selection}
            track={track}
            isExpanded={track.id === expandedTrackId}
            onPress={() => setExpandedTrackId(track.id === expandedTrackId ? null : track.id)}
          />
        ))}
      </Column>
      <Button label="Done" onPress={onClose} />
    </BottomSheet>
  );
}

interface TrackSectionProps extends TechniqueSelection {
  track: Track;
  isExpanded: boolean;
  onPress(): void;
}

function TrackSection({ track, isExpanded, onPress, ...selection }: TrackSectionProps) {
  const lessons = listTrackLessons(track.id);
  const selectedCount = lessons.filter(({ id }) => selection.selectedIds.includes(id)).length;
  return (
    <Column style={isExpanded && styles.expandedSection}>
      <Touchable aria-expanded={isExpanded} onPress={onPress}>
        <Row gap="smd">
          <IconBox icon={track.icon} tone={track.tone} />
          <View style={layoutStyles.fill}>
            <Text variant="heading">{track.title}</Text>
            {selectedCount > 0 && (
              <Text variant="caption" color="accent">
                {selectedCount} chosen
              </Text>
            )}
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="softText" />
        </Row>
      </Touchable>
      {isExpanded && <TechniqueChips {...selection} lessons={lessons} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  expandedSection: { paddingBottom: spacing.sm },
});
