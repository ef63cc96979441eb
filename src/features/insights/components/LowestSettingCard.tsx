import { Card, ListItem } from '../../../components/ui';
import { SETTING_ICONS } from '../../../content/labels';
import { suggestLesson, type LowestSetting } from '../../../rules/insights';
import { useStoreSelector } from '../../../store/hooks';
import { selectCompletedLessonIds, selectGoal } from '../../../store/selectors';
import { LessonLink } from '../../learn';
import {
  describeLessonSuggestion,
  describeLowestSetting,
  formatComfortAverage,
} from '../lib/comfortText';

export function LowestSettingCard({ lowest }: { lowest: LowestSetting }) {
  const goal = useStoreSelector(selectGoal);
  const completedLessonIds = useStoreSelector(selectCompletedLessonIds);
  const suggestion = suggestLesson(lowest.setting, goal, completedLessonIds);

  return (
    <Card>
      <ListItem
        icon={SETTING_ICONS[lowest.setting]}
        tone={lowest.verdict === 'hardest' ? 'okay' : 'accent'}
        title={describeLowestSetting(lowest)}
        subtitle={`Comfort ${formatComfortAverage(lowest)}`}
      />
      {suggestion && (
        <LessonLink
          lessonId={suggestion.lesson.id}
          subtitle={describeLessonSuggestion(suggestion, lowest.setting)}
        />
      )}
    </Card>
  );
}
