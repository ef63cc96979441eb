import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '../../../../components/ui';

/** The words heard so far. A long reply scrolls, which keeps the stop button on screen. */
export function CapturedText({ text }: { text: string }) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      nestedScrollEnabled
      alwaysBounceVertical={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
      style={styles.container}
    >
      <Text variant="messageStrong" color={text ? 'text' : 'softText'} align="center">
        {text || 'Listening… take your time'}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { maxHeight: 88, flexGrow: 0 },
});
