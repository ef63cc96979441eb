import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon, IconBox, Row, Text, Touchable } from '../../../components/ui';
import { hasSkillActivity, type Skill, type SkillVerdict } from '../../../rules/skills';
import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../../theme';
import type { Tone } from '../../../types/enums';

const VERDICTS: Record<SkillVerdict, { label: string; tone: Tone }> = {
  strong: { label: 'Going well', tone: 'good' },
  developing: { label: 'Coming along', tone: 'accent' },
  weak: { label: 'Worth more practice', tone: 'okay' },
};

function describeStatus(skill: Skill): { label: string; tone: Tone } {
  if (skill.verdict) return VERDICTS[skill.verdict];
  return {
    label: hasSkillActivity(skill) ? 'Too early to say' : 'Nothing recent',
    tone: 'neutral',
  };
}

function formatResults({ successCount, totalCount }: Skill['replies']): string {
  return totalCount > 0 ? `${successCount} of ${totalCount}` : '0';
}

function SkillCounts({ skill: { replies, answers, realUseCount } }: { skill: Skill }) {
  const styles = useStyles();
  const counts = [
    { value: formatResults(replies), label: replies.totalCount > 0 ? 'good replies' : 'replies' },
    {
      value: formatResults(answers),
      label: answers.totalCount > 0 ? 'right answers' : 'quiz answers',
    },
    { value: realUseCount, label: realUseCount === 1 ? 'real-life use' : 'real-life uses' },
  ];
  return (
    <Row canWrap style={styles.counts}>
      {counts.map(({ value, label }) => (
        <View key={label} style={styles.count}>
          <Text variant="label">{value}</Text>
          <Text variant="footnote" color="softText">
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

/** A track's verdict and counts. Pressing it opens the track. */
export function SkillRow({ skill }: { skill: Skill }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { track } = skill;
  const status = describeStatus(skill);

  function openTrack() {
    navigation.navigate('Tabs', {
      screen: 'LearnTab',
      params: { screen: 'Track', params: { trackId: track.id }, initial: false },
    });
  }

  return (
    <Touchable onPress={openTrack} style={styles.row}>
      <Row gap="smd">
        <IconBox icon={track.icon} tone={track.tone} size={36} />
        <View style={layoutStyles.fill}>
          <Text variant="label">{track.title}</Text>
          <Text variant="caption" color={status.tone}>
            {status.label}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="softText" />
      </Row>
      {hasSkillActivity(skill) && <SkillCounts skill={skill} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    gap: spacing.sm,
    paddingTop: spacing.smd,
    borderTopWidth: 1,
    borderTopColor: palette.line,
  },
  counts: {
    paddingHorizontal: spacing.smd,
    paddingVertical: spacing.sm,
    borderRadius: cornerRadius.md,
    backgroundColor: palette.page,
  },
  count: { flexGrow: 1, minWidth: '28%' },
}));
