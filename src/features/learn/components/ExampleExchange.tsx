import { Column, MessageBubble, Row, Tag } from '../../../components/ui';
import type { ExampleCard } from '../../../content/types';

const BRANCHES = [
  { name: 'usual', tag: { label: 'The usual way', tone: 'neutral', icon: 'remove-circle' } },
  { name: 'better', tag: { label: 'A better way', tone: 'good', icon: 'checkmark-circle' } },
] as const;

/** The same moment played twice: with the usual reply, then with the lesson's technique. */
export function ExampleExchange({ card }: { card: ExampleCard }) {
  return (
    <Column gap="md">
      {card.partnerLine !== undefined && (
        <MessageBubble isOnCard partnerName="They say" text={card.partnerLine} />
      )}
      {BRANCHES.map(({ name, tag }) => (
        <Column key={name}>
          <Row justify="flex-end">
            <Tag {...tag} />
          </Row>
          <MessageBubble text={card[name].reply} />
          <MessageBubble isOnCard partnerName="They say" text={card[name].response} />
        </Column>
      ))}
    </Column>
  );
}
