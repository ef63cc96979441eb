import { View } from 'react-native';

import { cornerRadius, createStyleHook, fontFamily, spacing } from '../../theme';
import { Column } from './Flex';
import { Text } from './Text';

/** Lines that the learner could say, in speech bubbles large enough to read at a glance. */
export function PhraseList({ phrases }: { phrases: readonly string[] }) {
  const styles = useStyles();
  return (
    <Column>
      {phrases.map((phrase) => (
        <View key={phrase} style={styles.bubble}>
          <Text variant="titleSmall" style={styles.phrase}>
            {phrase}
          </Text>
        </View>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  bubble: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: cornerRadius.lg,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: palette.ownBubble,
  },
  phrase: { fontFamily: fontFamily.medium },
}));
