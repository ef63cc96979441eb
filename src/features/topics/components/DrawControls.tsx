import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Button, ChoiceGroup, IconButton, Row, Text } from '../../../components/ui';
import { SETTING_LABELS } from '../../../content/labels';
import { formatCount } from '../../../lib/text';
import { MAX_TOPIC_COUNT, MIN_TOPIC_COUNT } from '../../../rules/topicDraw';
import type { Setting } from '../../../types/enums';

interface DrawControlsProps {
  eventType: Setting;
  count: number;
  onChangeCount(count: number): void;
  onRedraw(eventType: Setting): void;
}

export function DrawControls({ eventType, count, onChangeCount, onRedraw }: DrawControlsProps) {
  function selectEventType(nextEventType: Setting) {
    if (nextEventType !== eventType) onRedraw(nextEventType);
  }

  function changeCount(nextCount: number) {
    onChangeCount(nextCount);
    AccessibilityInfo.announceForAccessibility(formatCount(nextCount, 'topic'));
  }

  function reshuffleTopics() {
    onRedraw(eventType);
    AccessibilityInfo.announceForAccessibility('Topics reshuffled');
  }

  return (
    <>
      <ChoiceGroup
        label="Event type"
        options={SETTING_LABELS}
        value={eventType}
        onChange={selectEventType}
      />
      <Row canWrap justify="space-between">
        <Row>
          <IconButton
            isTinted
            icon="remove"
            label="Fewer topics"
            isDisabled={count === MIN_TOPIC_COUNT}
            onPress={() => changeCount(count - 1)}
          />
          <Text variant="heading" align="center" style={styles.count}>
            {formatCount(count, 'topic')}
          </Text>
          <IconButton
            isTinted
            icon="add"
            label="More topics"
            isDisabled={count === MAX_TOPIC_COUNT}
            onPress={() => changeCount(count + 1)}
          />
        </Row>
        <Button
          variant="secondary"
          isCompact
          icon="shuffle"
          label="Reshuffle"
          onPress={reshuffleTopics}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Fits the widest count, so that the button beside it does not move between taps.
  count: { minWidth: 68 },
});
