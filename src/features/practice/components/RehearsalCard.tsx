import { Button, Card, Column, Row, Text } from '../../../components/ui';
import { useStoreSelector } from '../../../store/hooks';
import { selectIsVoiceAvailable } from '../../../store/selectors';
import { createStyleHook } from '../../../theme';
import type { InputMethod } from '../../../types/enums';
import { InputMethodButton } from './InputMethodButton';

interface RehearsalCardProps {
  onOpenScenarios(inputMethod?: InputMethod): void;
}

export function RehearsalCard({ onOpenScenarios }: RehearsalCardProps) {
  const styles = useStyles();
  const isVoiceAvailable = useStoreSelector(selectIsVoiceAvailable);
  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Text role="heading" variant="overline" style={styles.overline}>
          Rehearse
        </Text>
        <Text variant="titleSmall" style={styles.text}>
          Try a conversation here first, where nobody's watching.
        </Text>
      </Column>
      <Column>
        <Button
          variant="hero"
          isCompact
          icon="chatbubbles"
          label="Scenarios"
          onPress={() => onOpenScenarios()}
        />
        <Row canWrap align="stretch">
          {isVoiceAvailable && (
            <InputMethodButton
              icon="mic"
              label="Voice practice"
              onPress={() => onOpenScenarios('voice')}
            />
          )}
          <InputMethodButton
            icon="keypad"
            label="Type your replies"
            onPress={() => onOpenScenarios('text')}
          />
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { backgroundColor: palette.hero.background },
  overline: { color: palette.hero.softText },
  text: { color: palette.hero.text },
}));
