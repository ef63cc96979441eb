import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  MessageBubble,
  Overline,
  Row,
  Tag,
  Text,
  useAnnouncement,
} from '../../../components/ui';
import type { LessonCard } from '../../../content/types';
import { spacing } from '../../../theme';
import { Citation } from './Citation';
import { ExampleExchange } from './ExampleExchange';

const CARD_TAGS = {
  concept: { label: 'The technique', icon: 'sparkles' },
  why: { label: 'Why it works', icon: 'bulb' },
  example: { label: 'Example', icon: 'chatbubbles' },
  check: { label: 'Your turn', icon: 'help-circle' },
} as const;

export function LessonCardView({ card, children }: { card: LessonCard; children?: ReactNode }) {
  useAnnouncement(`${CARD_TAGS[card.type].label}: ${card.title}`);
  return (
    <Card style={styles.card}>
      <Row>
        <Tag {...CARD_TAGS[card.type]} tone="accent" />
      </Row>
      <Text role="heading" variant="titleLarge">
        {card.title}
      </Text>
      {card.body.split('\n\n').map((paragraph) => (
        <Text key={paragraph} variant="reading">
          {paragraph}
        </Text>
      ))}
      {card.type === 'concept' && card.phrases && (
        <Column style={styles.phrases}>
          <Overline>You could say</Overline>
          {card.phrases.map((phrase) => (
            <MessageBubble key={phrase} text={phrase} />
          ))}
        </Column>
      )}
      {card.type === 'why' && <Citation sourceId={card.source} />}
      {card.type === 'example' && <ExampleExchange card={card} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  phrases: { marginTop: spacing.xs },
});
