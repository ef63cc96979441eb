import { memo } from 'react';
import { View } from 'react-native';

import { Card, IconBox, PhraseList, Row, Text } from '../../../components/ui';
import type { QuickHelpEntry } from '../../../content/types';
import { createStyleHook, layoutStyles, spacing } from '../../../theme';
import { LessonLink } from '../../learn';

/** The lines come before the advice, because they may be all that there is time to read. */
export const QuickHelpCard = memo(function QuickHelpCard({ entry }: { entry: QuickHelpEntry }) {
  const styles = useStyles();
  return (
    <Card>
      <Row gap="smd">
        <IconBox icon={entry.icon} tone="okay" size={36} />
        <Text role="heading" variant="titleSmall" style={layoutStyles.fill}>
          {entry.title}
        </Text>
      </Row>
      <PhraseList phrases={entry.lines} />
      <Text color="softText">{entry.advice}</Text>
      <View style={styles.lesson}>
        <LessonLink lessonId={entry.lessonId} subtitle="A lesson for later" />
      </View>
    </Card>
  );
});

const useStyles = createStyleHook((palette) => ({
  lesson: { paddingTop: spacing.smd, borderTopWidth: 1, borderTopColor: palette.line },
}));
