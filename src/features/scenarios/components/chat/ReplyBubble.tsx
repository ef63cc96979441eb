import { Fragment } from 'react';

import { MessageBubble, Text } from '../../../../components/ui';
import type { Exchange } from '../../../../rules/scenarioConversation';
import { coachExchange } from '../../../../rules/scenarioReply';
import { createStyleHook } from '../../../../theme';

/** The learner's reply, with the words that pick up the partner's line underlined. */
export function ReplyBubble({ exchange }: { exchange: Exchange }) {
  const styles = useStyles();
  const text = exchange.turn.replyText;
  const echoRanges = coachExchange(exchange)?.echoRanges ?? [];
  return (
    <MessageBubble text={text}>
      {echoRanges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(echoRanges[index - 1]?.end ?? 0, start)}
          <Text variant="heading" style={styles.echo}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(echoRanges.at(-1)?.end ?? 0)}
    </MessageBubble>
  );
}

const useStyles = createStyleHook((palette) => ({
  echo: { textDecorationLine: 'underline', textDecorationColor: palette.good.foreground },
}));
