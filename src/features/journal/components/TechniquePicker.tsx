import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, Column, Text } from '../../../components/ui';
import { findLesson } from '../../../content/lessons';
import { useStoreSelector } from '../../../store/hooks';
import { selectCompletedLessonIds } from '../../../store/selectors';
import { TechniqueChips } from './TechniqueChips';
import { TechniqueSheet } from './TechniqueSheet';

const RECENT_LESSON_COUNT = 3;

interface TechniquePickerProps {
  /** May hold ids that this version lacks. They are not shown, and no change removes them. */
  selectedIds: string[];
  onChange(lessonIds: string[]): void;
}

/** Chips for the latest lessons and the selected ones, with the full course in a sheet. */
export function TechniquePicker({ selectedIds, onChange }: TechniquePickerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const completedIds = useStoreSelector(selectCompletedLessonIds);
  const recentIds = completedIds.slice(-RECENT_LESSON_COUNT).reverse();
  const lessons = [...new Set([...recentIds, ...selectedIds])].flatMap(
    (lessonId) => findLesson(lessonId) ?? [],
  );

  function toggleLesson(lessonId: string) {
    const isSelected = selectedIds.includes(lessonId);
    onChange(isSelected ? selectedIds.filter((id) => id !== lessonId) : [...selectedIds, lessonId]);
  }

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  return (
    <Column>
      <Text variant="label">Techniques you used (optional)</Text>
      {lessons.length > 0 && (
        <TechniqueChips lessons={lessons} selectedIds={selectedIds} onToggle={toggleLesson} />
      )}
      <Button isCompact variant="secondary" label="Choose techniques" onPress={openSheet} />
      {isSheetOpen && (
        <TechniqueSheet
          selectedIds={selectedIds}
          onToggle={toggleLesson}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
