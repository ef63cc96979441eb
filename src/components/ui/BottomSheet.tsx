import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cornerRadius, createStyleHook, layoutStyles, spacing } from '../../theme';
import { Entrance } from './Entrance';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastOutlet } from './toast/ToastOutlet';

interface BottomSheetProps {
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** A modal panel. It is open for as long as it is mounted. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top + spacing.lg }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Entrance
          onAccessibilityEscape={onClose}
          style={[layoutStyles.centredColumn, styles.panel]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="titleSmall" style={layoutStyles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label="Close sheet" color="softText" onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </Entrance>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.backdrop },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: cornerRadius.xl,
    borderTopRightRadius: cornerRadius.xl,
    backgroundColor: palette.card,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.smd, paddingTop: spacing.smd },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
}));
