import { Card, Column, Icon, Overline, Row, Text } from '../../../../components/ui';
import type { Exchange } from '../../../../rules/scenarioConversation';
import { getImprovementLessonId } from '../../../../rules/scenarioDebrief';
import { layoutStyles } from '../../../../theme';
import type { Tone } from '../../../../types/enums';
import type { IconName } from '../../../../types/icons';
import { LessonLink } from '../../../learn';
import { explainTurn, getTurnAppearance } from '../../lib/turnFeedback';

interface KeyMomentsProps {
  bestExchange: Exchange | undefined;
  weakestExchange: Exchange | undefined;
}

export function KeyMoments({ bestExchange, weakestExchange }: KeyMomentsProps) {
  return (
    <Card>
      {bestExchange ? (
        <Moment label="Best moment" {...quoteReply(bestExchange)} />
      ) : (
        <Moment
          label="What you did"
          icon="flag"
          tone="accent"
          text="You stayed to the end."
          note="This is the place to try things out."
        />
      )}
      {weakestExchange ? (
        <>
          <Moment
            label="One to try again"
            {...quoteReply(weakestExchange)}
            note={explainTurn(weakestExchange)}
          />
          <LessonLink
            lessonId={getImprovementLessonId(weakestExchange)}
            subtitle="The lesson behind this turn"
          />
        </>
      ) : (
        <Moment
          label="Nothing to retry"
          icon="sparkles"
          tone="good"
          text="Every reply was a good one."
          note="Try one of them in a real conversation."
        />
      )}
    </Card>
  );
}

function quoteReply(exchange: Exchange) {
  const { icon, tone } = getTurnAppearance(exchange);
  return { icon, tone, text: `“${exchange.turn.replyText}”` };
}

interface MomentProps {
  label: string;
  icon: IconName;
  tone: Tone;
  text: string;
  note?: string;
}

function Moment({ label, icon, tone, text, note }: MomentProps) {
  return (
    <Column>
      <Overline>{label}</Overline>
      <Row accessible gap="smd" align="flex-start">
        <Icon name={icon} size={22} color={tone} />
        <Column gap="xs" style={layoutStyles.fill}>
          <Text variant="messageStrong">{text}</Text>
          {note !== undefined && (
            <Text variant="caption" color="softText">
              {note}
            </Text>
          )}
        </Column>
      </Row>
    </Column>
  );
}
