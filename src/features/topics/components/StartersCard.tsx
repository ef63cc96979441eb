import { Card, Column, Icon, Row, Tag, Text } from '../../../components/ui';
import { SETTING_ICONS } from '../../../content/labels';
import { findTopics } from '../../../content/topics';
import { formatCount } from '../../../lib/text';
import { createStyleHook, layoutStyles, spacing } from '../../../theme';
import type { PrepList } from '../../../types/records';
import { formatListSummary } from '../lib/formatListSummary';

export function StartersCard({ prepList }: { prepList: PrepList }) {
  const styles = useStyles();
  const topics = findTopics(prepList.topicIds);
  const missingCount = prepList.topicIds.length - topics.length;

  return (
    <Card style={styles.card}>
      <Row>
        <Tag icon={SETTING_ICONS[prepList.eventType]} label={formatListSummary(prepList)} />
      </Row>
      {topics.map(({ id, text, starter, followUp }) => (
        <Column
          key={id}
          accessible
          role="group"
          aria-label={`${text}: ${starter} Follow up: ${followUp}`}
          gap="xs"
        >
          <Text variant="overline" style={styles.softText}>
            {text}
          </Text>
          <Text variant="title" style={styles.starter}>
            {starter}
          </Text>
          <Row align="flex-start">
            <Icon name="return-down-forward" size={22} color="warmth" />
            <Text variant="reading" style={[layoutStyles.fill, styles.softText]}>
              {followUp}
            </Text>
          </Row>
        </Column>
      ))}
      {missingCount > 0 && (
        <Text style={styles.softText}>
          This version of Thaw doesn't include {formatCount(missingCount, 'topic')} that you saved.
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { gap: 20, paddingBottom: spacing.lg, backgroundColor: palette.hero.background },
  starter: { color: palette.hero.text },
  softText: { color: palette.hero.softText },
}));
