import { ChoiceChip, Row } from '../../../components/ui';
import type { Lesson } from '../../../content/types';

export interface TechniqueSelection {
  selectedIds: readonly string[];
  onToggle(lessonId: string): void;
}

export function TechniqueChips({
  lessons,
  selectedIds,
  onToggle,
}: TechniqueSelection & { lessons: readonly Lesson[] }) {
  return (
    <Row canWrap>
      {lessons.map(({ id, title }) => (
        <ChoiceChip
          key={id}
          role="checkbox"
          label={title}
          isSelected={selectedIds.includes(id)}
          onPress={() => onToggle(id)}
        />
      ))}
    </Row>
  );
}
