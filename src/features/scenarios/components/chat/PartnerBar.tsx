import { View, type ViewProps } from 'react-native';

import { Row, Tag, Text } from '../../../../components/ui';
import type { PartnerMood } from '../../../../content/types';
import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../../../theme';
import type { Tone } from '../../../../types/enums';
import type { IconName } from '../../../../types/icons';

const MOOD_TAGS: Record<PartnerMood, { label: string; icon: IconName; tone: Tone }> = {
  cool: { label: 'Distant', icon: 'snow', tone: 'accent' },
  unsure: { label: 'Unsure', icon: 'cloudy', tone: 'neutral' },
  neutral: { label: 'Neutral', icon: 'partly-sunny', tone: 'brand' },
  warming: { label: 'Warming up', icon: 'sunny', tone: 'okay' },
  warm: { label: 'Warm', icon: 'heart', tone: 'good' },
};

interface PartnerBarProps extends Pick<ViewProps, 'onLayout'> {
  partnerName: string;
  mood: PartnerMood | null;
  statusText: string;
}

export function PartnerBar({ partnerName, mood, statusText, onLayout }: PartnerBarProps) {
  const styles = useStyles();
  const moodTag = mood && MOOD_TAGS[mood];
  return (
    <View onLayout={onLayout} style={styles.bar}>
      <Row canWrap style={[layoutStyles.centredColumn, styles.content]}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="heading" color="brand" allowFontScaling={false}>
            {partnerName.charAt(0)}
          </Text>
        </View>
        <View accessible style={styles.labels}>
          <Text variant="heading">{partnerName}</Text>
          <Text variant="caption" color="softText">
            {statusText}
          </Text>
        </View>
        {moodTag && <Tag {...moodTag} accessibleName={`Mood: ${moodTag.label}`} />}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: palette.line, backgroundColor: palette.card },
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  avatar: {
    width: 36,
    height: 36,
    marginRight: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.pill,
    backgroundColor: palette.brand.tint,
  },
  labels: { flexGrow: 1, flexBasis: 110 },
}));
