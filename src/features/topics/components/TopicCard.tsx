import { memo, useState } from 'react';
import { View } from 'react-native';

import { Card, Column, Icon, IconButton, Row, Text, Touchable } from '../../../components/ui';
import type { Topic } from '../../../content/types';
import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../../theme';

interface TopicCardProps {
  topic: Topic;
  isStarred: boolean;
  onChangeStarred(topic: Topic, isStarred: boolean): void;
}

/** A starter question that expands to show its follow-up and share-back prompt. */
export const TopicCard = memo(function TopicCard({
  topic,
  isStarred,
  onChangeStarred,
}: TopicCardProps) {
  const styles = useStyles();
  const [expandedTopic, setExpandedTopic] = useState<Topic | null>(null);
  const isExpanded = expandedTopic === topic;
  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Touchable
          aria-label={`${topic.text}: ${topic.starter}`}
          aria-expanded={isExpanded}
          onPress={() => setExpandedTopic(isExpanded ? null : topic)}
          style={styles.summary}
        >
          <Row gap="xs">
            <Text variant="overline" color="softText" style={layoutStyles.shrink}>
              {topic.text}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="softText" />
          </Row>
          <Text variant="messageStrong">{topic.starter}</Text>
        </Touchable>
        <IconButton
          icon={isStarred ? 'star' : 'star-outline'}
          color={isStarred ? 'warmth' : 'softText'}
          label={`Star ${topic.text}`}
          isChecked={isStarred}
          onPress={() => onChangeStarred(topic, !isStarred)}
        />
      </Row>
      {isExpanded && (
        <Column style={styles.details}>
          <TopicDetail label="Follow up" text={topic.followUp} />
          <TopicDetail label="Share back" text={topic.shareBack} />
        </Column>
      )}
    </Card>
  );
});

function TopicDetail({ label, text }: { label: string; text: string }) {
  return (
    <View accessible>
      <Text variant="label" color="accent">
        {label}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { gap: spacing.none, padding: spacing.none },
  header: { paddingRight: 6 },
  summary: { flex: 1, gap: 2, paddingLeft: spacing.md, paddingVertical: 14 },
  details: {
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    padding: spacing.smd,
    borderRadius: cornerRadius.md,
    backgroundColor: palette.page,
  },
}));
