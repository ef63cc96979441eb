import {
  Button,
  Card,
  Column,
  MessageBubble,
  Row,
  ScreenLayout,
  Tag,
  Text,
} from '../../../components/ui';
import { GAME_DURATION_SECONDS } from '../../../rules/game';
import { GAME_DAILY_XP_CAP } from '../../../rules/xp';

const EXAMPLES = [
  {
    title: 'Closed',
    direction: { icon: 'arrow-back', label: 'Swipe left' },
    definition: 'A yes, a no or one fact answers it.',
    question: 'Did you like Lisbon?',
    reply: 'Yes, thanks.',
  },
  {
    title: 'Open',
    direction: { icon: 'arrow-forward', label: 'Swipe right' },
    definition: 'It invites a story, a reason or a view.',
    question: 'What was Lisbon like?',
    reply: 'Steep! We got lost on day one and found a lovely little cafe.',
  },
] as const;

export function GameIntro({ onStart }: { onStart(): void }) {
  return (
    <ScreenLayout
      title="Open or Closed"
      exitButton="close"
      footer={<Button label="Start game" onPress={onStart} />}
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          Which kind of question is it?
        </Text>
        <Text color="softText">
          Sort as many as you can in {GAME_DURATION_SECONDS} seconds. Each right answer earns 1 XP,
          up to {GAME_DAILY_XP_CAP} a day.
        </Text>
      </Column>
      {EXAMPLES.map(({ title, direction, definition, question, reply }) => (
        <Card key={title}>
          <Column gap="xs">
            <Row justify="space-between" canWrap>
              <Text role="heading" variant="titleSmall">
                {title}
              </Text>
              <Tag {...direction} tone="accent" />
            </Row>
            <Text color="softText">{definition}</Text>
          </Column>
          <Column>
            <MessageBubble text={question} />
            <MessageBubble partnerName="They say" text={reply} isOnCard />
          </Column>
        </Card>
      ))}
      <Text variant="caption" color="softText" align="center">
        The first word can mislead. Picture the answer.
      </Text>
    </ScreenLayout>
  );
}
