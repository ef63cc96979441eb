import { View } from 'react-native';

import { Icon, Touchable } from '../../../../components/ui';
import { cornerRadius, createStyleHook } from '../../../../theme';

/** One element for both states, so a screen reader's focus stays on it during a recording. */
export function RecordButton({ isRecording, onPress }: { isRecording: boolean; onPress(): void }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={isRecording ? 'Stop and send' : 'Start recording'}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.button}>
        <Icon name={isRecording ? 'stop' : 'mic'} size={30} color="onBrand" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  ring: { padding: 7, borderRadius: cornerRadius.pill, backgroundColor: palette.brand.tint },
  button: {
    width: 70,
    height: 70,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.brand.foreground,
  },
}));
