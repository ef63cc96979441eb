import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Entrance, Text, useAnnouncement } from '../../../components/ui';
import { useHaptics, useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { celebrationShown, type Celebration } from '../../../store/slices/celebrationsSlice';
import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../../theme';
import { BadgeMedal } from './BadgeMedal';

const DISPLAY_DURATION_MS = 2800;
const LEVEL_MEDAL = { icon: 'flash', tone: 'okay' } as const;

/** Shows each new level or badge briefly, without blocking touches. */
export function CelebrationBanner() {
  const celebration = useStoreSelector((state) => state.celebrations[0]);
  if (!celebration) return null;
  const key = celebration.kind === 'badge' ? celebration.badge.id : celebration.level;
  return <CelebrationCard key={key} celebration={celebration} />;
}

function CelebrationCard({ celebration }: { celebration: Celebration }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useStoreDispatch();
  const playHaptic = useHaptics();
  const { medal, overline, title } =
    celebration.kind === 'badge'
      ? { medal: celebration.badge, overline: 'New badge', title: celebration.badge.title }
      : {
          medal: LEVEL_MEDAL,
          overline: 'New level',
          title: `You reached level ${celebration.level}`,
        };
  useAnnouncement(`${overline}: ${title}`, { isQueued: true });

  useEffect(() => {
    playHaptic('achievement');
    const timer = setTimeout(() => dispatch(celebrationShown()), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, playHaptic]);

  return (
    <View role="status" style={[styles.position, { top: insets.top + spacing.xs }]}>
      <Entrance from="above" speed="slow" style={styles.card}>
        <BadgeMedal badge={medal} size={30} />
        <View style={layoutStyles.shrink}>
          <Text variant="overline" style={styles.overline}>
            {overline}
          </Text>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
        </View>
      </Entrance>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  position: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  card: {
    minWidth: 240,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.smd,
    padding: 6,
    paddingRight: spacing.lg,
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.hero.background,
    boxShadow: `0 8px 24px ${palette.strongShadow}`,
  },
  overline: { color: palette.hero.softText },
  title: { color: palette.hero.text },
}));
