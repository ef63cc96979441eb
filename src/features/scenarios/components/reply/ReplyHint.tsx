import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Notice, Text, useAnnouncement } from '../../../../components/ui';
import { getLesson } from '../../../../content/lessons';
import type { ScenarioNode } from '../../../../content/types';
import { findGoodOption } from '../../../../rules/scenarioConversation';

/** Names the technique behind the good reply, and shows the reply itself only on request. */
export function ReplyHint({ node }: { node: ScenarioNode }) {
  const [isExampleVisible, setIsExampleVisible] = useState(false);
  const goodOption = findGoodOption(node);
  useAnnouncement(isExampleVisible ? goodOption?.text : undefined);
  if (!goodOption) return null;

  const lesson = getLesson(goodOption.lessonId);
  return (
    <Notice isAnnounced icon="bulb" title={lesson.title} message={`${lesson.summary}.`}>
      {isExampleVisible ? (
        <Text>You could say: “{goodOption.text}”</Text>
      ) : (
        <Button
          isCompact
          variant="text"
          label="Show an example"
          onPress={() => setIsExampleVisible(true)}
          style={styles.exampleButton}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  exampleButton: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -6 },
});
