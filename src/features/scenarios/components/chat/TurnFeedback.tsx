import { View } from 'react-native';

import { Card, Column, Icon, Notice, Row, Text } from '../../../../components/ui';
import { formatCount } from '../../../../lib/text';
import type { Exchange } from '../../../../rules/scenarioConversation';
import { coachExchange } from '../../../../rules/scenarioReply';
import { createStyleHook, layoutStyles, spacing } from '../../../../theme';
import { getTurnAppearance, listScoreRules, listWrittenReplies } from '../../lib/turnFeedback';
import { CoachNotes } from './CoachNotes';

export interface FeedbackOptions {
  /** False hides the points and scoring rules. */
  isScored: boolean;
  /** False inside a sheet, which would cover the lesson. */
  hasLessonLinks: boolean;
}

/** The authored feedback on a tapped reply, or the score and coaching for any other. */
export function TurnFeedback({
  exchange,
  isScored,
  hasLessonLinks,
}: FeedbackOptions & { exchange: Exchange }) {
  const styles = useStyles();
  const { option, turn } = exchange;
  const appearance = getTurnAppearance(exchange);
  const coaching = coachExchange(exchange);

  if (!coaching) {
    const pointsText = isScored ? `+${turn.points}` : undefined;
    return <Notice {...appearance} trailingText={pointsText} message={option.feedback} />;
  }

  const coachNotes = <CoachNotes coaching={coaching} hasLessonLink={hasLessonLinks} />;
  const scoreRules = isScored ? listScoreRules(exchange) : [];
  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Row canWrap>
          <Icon name={appearance.icon} size={18} color={appearance.tone} />
          <Text variant="heading" color={appearance.tone} style={styles.title}>
            {appearance.title}
          </Text>
          {isScored && (
            <Text variant="heading" color={coaching.isPutDown ? 'softText' : appearance.tone}>
              {formatCount(turn.points, 'point')}
            </Text>
          )}
        </Row>
        {coaching.isPutDown && <Column style={styles.leadingNotes}>{coachNotes}</Column>}
        {scoreRules.map(({ label, value }) => (
          <Row key={label} accessible>
            <Text variant="caption" color="softText" style={layoutStyles.fill}>
              {label}
            </Text>
            <Text variant="caption" color="softText">
              {value}
            </Text>
          </Row>
        ))}
      </Column>
      <View style={styles.divider} />
      {!coaching.isPutDown && coachNotes}
      {listWrittenReplies(exchange).map(({ label, text, note }) => (
        <View key={label} accessible>
          <Text variant="overline" color="softText">
            {label}
          </Text>
          <Text variant="caption">“{text}”</Text>
          {note !== undefined && (
            <Text variant="caption" color="softText">
              {note}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { gap: 10, paddingVertical: spacing.smd },
  title: { flexGrow: 1, flexBasis: 120 },
  leadingNotes: { marginBottom: spacing.xs },
  divider: { height: 1, backgroundColor: palette.line },
}));
