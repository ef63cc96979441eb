import type { ReactNode } from 'react';

import { Card, Column, Row, Tag, Text } from '../../../components/ui';
import { findChallenge } from '../../../content/challenges';
import { formatRelativeDate } from '../../../lib/dates';
import { CHALLENGE_XP } from '../../../rules/xp';
import { useStoreSelector } from '../../../store/hooks';
import { selectToday } from '../../../store/selectors';
import { createStyleHook, spacing } from '../../../theme';
import type { ChallengeDay } from '../../../types/records';
import { LessonLink } from '../../learn';
import { getTaskText } from '../lib/taskText';

/** The task and its lesson. `children` are drawn between the two. */
export function TaskCard({ day, children }: { day: ChallengeDay; children?: ReactNode }) {
  const styles = useStyles();
  const today = useStoreSelector(selectToday);
  const lessonId = findChallenge(day.challengeId)?.lessonId;
  return (
    <Card>
      <Row justify="space-between" canWrap>
        <Tag icon="flag" tone="accent" label={formatRelativeDate(day.date, today)} />
        {day.done && <Tag icon="checkmark" tone="good" label="Done" />}
        {!day.done && day.date === today && (
          <Tag icon="flash" tone="okay" label={`+${CHALLENGE_XP} XP`} />
        )}
      </Row>
      <Text variant={day.done ? 'titleSmall' : 'title'}>{getTaskText(day)}</Text>
      {lessonId !== undefined && (
        <Column gap="smd" style={styles.details}>
          {children}
          <LessonLink lessonId={lessonId} subtitle="The lesson behind it" />
        </Column>
      )}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  details: { paddingTop: spacing.smd, borderTopWidth: 1, borderTopColor: palette.line },
}));
