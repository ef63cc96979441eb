import { useNavigation } from '@react-navigation/native';

import { Card, InsetLink, ListItem } from '../../../components/ui';
import { DIFFICULTY_LABELS } from '../../../content/labels';
import { findScenarioForLesson } from '../../../content/scenarios';
import type { Lesson } from '../../../content/types';
import type { LessonStatus } from '../../../rules/lessonOrder';
import { LESSON_XP } from '../../../rules/xp';

export function LessonRow({ lesson, status }: { lesson: Lesson; status: LessonStatus }) {
  const navigation = useNavigation();
  const openLesson = () => navigation.navigate('Lesson', { lessonId: lesson.id });

  if (status === 'locked') {
    return (
      <ListItem
        isCard
        icon="lock-closed"
        tone="neutral"
        title={lesson.title}
        subtitle={`Locked until lesson ${lesson.order - 1} is done`}
      />
    );
  }
  if (status === 'available') {
    return (
      <ListItem
        isCard
        icon="play"
        title={lesson.title}
        subtitle={`Available · 2 min · +${LESSON_XP} XP`}
        onPress={openLesson}
      />
    );
  }

  const scenario = findScenarioForLesson(lesson.id);
  return (
    <Card>
      <ListItem
        icon="checkmark-circle"
        tone="good"
        title={lesson.title}
        subtitle={`Done · ${lesson.summary}`}
        onPress={openLesson}
      />
      {scenario && (
        <InsetLink
          icon="chatbubbles-outline"
          title="Rehearse it"
          subtitle={`${scenario.title} · ${DIFFICULTY_LABELS[scenario.difficulty]}`}
          onPress={() => navigation.navigate('ScenarioPlayer', { scenarioId: scenario.id })}
        />
      )}
    </Card>
  );
}
