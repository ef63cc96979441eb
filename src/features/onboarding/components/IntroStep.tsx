import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import {
  Button,
  Card,
  Column,
  Entrance,
  Row,
  Tag,
  Text,
  useAnnouncement,
} from '../../../components/ui';
import { cornerRadius, createStyleHook, MIN_TARGET_SIZE, spacing } from '../../../theme';
import { LearnIllustration, ReflectIllustration, RehearseIllustration } from './Illustrations';
import { OnboardingLayout } from './OnboardingLayout';

const INTRO_CARDS = {
  learn: {
    Illustration: LearnIllustration,
    tag: { icon: 'book', label: 'Learn' },
    title: 'Small talk is a skill, and you can learn it',
    message: 'Two-minute lessons show you what to say, and why it works.',
  },
  rehearse: {
    Illustration: RehearseIllustration,
    tag: { icon: 'chatbubbles', label: 'Rehearse' },
    title: "Try it here first, where nobody's watching",
    message: 'Tap, type or say your reply, and see how the other person takes it.',
  },
  reflect: {
    Illustration: ReflectIllustration,
    tag: { icon: 'walk', label: 'Try it for real' },
    title: 'Then take one small step a day',
    message: 'Try a challenge and note how it went. Everything stays on this phone.',
  },
} as const;

interface IntroStepProps {
  cardName: keyof typeof INTRO_CARDS;
  onContinue(): void;
  onSkip(): void;
}

export function IntroStep({ cardName, onContinue, onSkip }: IntroStepProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { Illustration, tag, title, message } = INTRO_CARDS[cardName];
  useAnnouncement(title);

  return (
    <OnboardingLayout onSkip={onSkip}>
      <View style={styles.illustrationArea}>
        <Entrance key={cardName} from="right" speed="slow" style={styles.illustration}>
          <Illustration />
        </Entrance>
      </View>
      <Card style={styles.card}>
        <Column gap="smd" align="center">
          <Tag {...tag} tone="accent" />
          <Text role="heading" variant="titleLarge" align="center">
            {title}
          </Text>
          <Text color="softText" align="center">
            {message}
          </Text>
          <Row aria-hidden gap="xs">
            {Object.keys(INTRO_CARDS).map((name) => (
              <View key={name} style={[styles.dot, name === cardName && styles.currentDot]} />
            ))}
          </Row>
        </Column>
        <Button label="Continue" onPress={onContinue} />
      </Card>
      {/* The space is reserved on every card, so that Continue stays under the thumb. */}
      <View style={styles.restoreArea}>
        {cardName === 'learn' && (
          <Button
            variant="text"
            isCompact
            label="Restore from a file"
            onPress={() => navigation.navigate('Restore')}
          />
        )}
      </View>
    </OnboardingLayout>
  );
}

const useStyles = createStyleHook((palette) => ({
  illustrationArea: { flexGrow: 1, minHeight: 110, alignItems: 'center', justifyContent: 'center' },
  illustration: { position: 'absolute', width: 270, height: '100%', maxHeight: 270 },
  card: { padding: spacing.lg, borderRadius: cornerRadius.xl },
  dot: { width: 8, height: 8, borderRadius: cornerRadius.pill, backgroundColor: palette.line },
  currentDot: { width: 24, backgroundColor: palette.accent.foreground },
  restoreArea: { minHeight: MIN_TARGET_SIZE, marginVertical: -spacing.sm },
}));
