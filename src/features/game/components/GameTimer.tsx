import { StyleSheet, View } from 'react-native';

import { ProgressBar, Tag, useAnnouncement } from '../../../components/ui';
import { formatCount, formatDuration } from '../../../lib/text';
import { GAME_DURATION_SECONDS } from '../../../rules/game';
import { useStoreSelector } from '../../../store/hooks';
import { selectRemainingSeconds } from '../../../store/slices/gameSessionSlice';
import { layoutStyles } from '../../../theme';

const WARNING_SECONDS = 10;

/** The only subscriber to the remaining time, so nothing else re-renders as it runs. */
export function GameTimer() {
  const remainingSeconds = useStoreSelector(selectRemainingSeconds);
  const isEnding = remainingSeconds <= WARNING_SECONDS;
  const tone = isEnding ? 'okay' : 'brand';
  useAnnouncement(isEnding ? `${WARNING_SECONDS} seconds left` : undefined);
  return (
    <>
      <View style={styles.time}>
        <Tag
          icon="timer-outline"
          tone={tone}
          label={formatDuration(remainingSeconds)}
          accessibleName={`${formatCount(remainingSeconds, 'second')} left`}
        />
      </View>
      <ProgressBar
        label="Time left"
        tone={tone}
        fraction={remainingSeconds / GAME_DURATION_SECONDS}
        style={layoutStyles.fill}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Poppins has proportional digits; the minimum width stops the bar from moving each second.
  time: { minWidth: 68 },
});
