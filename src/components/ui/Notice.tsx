import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { cornerRadius, layoutStyles, spacing, usePalette } from '../../theme';
import type { Tone } from '../../types/enums';
import type { IconName } from '../../types/icons';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Shown at the end of the title line, such as a score. */
  trailingText?: string;
  message?: string;
  /** Set when the notice appears in response to an action, so that screen readers speak it. */
  isAnnounced?: boolean;
  children?: ReactNode;
}

/** A tinted block of feedback or explanation. */
export function Notice({
  icon,
  tone = 'accent',
  title,
  trailingText,
  message,
  isAnnounced = false,
  children,
}: NoticeProps) {
  const palette = usePalette();
  useAnnouncement(
    isAnnounced ? [title, trailingText, message].filter(Boolean).join('. ') : undefined,
  );
  return (
    <Column
      role={isAnnounced ? 'status' : undefined}
      gap="xs"
      style={[styles.notice, { backgroundColor: palette[tone].tint }]}
    >
      <Row>
        <Icon name={icon} size={18} color={tone} />
        <Text variant="heading" color={tone} style={layoutStyles.fill}>
          {title}
        </Text>
        {trailingText !== undefined && (
          <Text variant="heading" color={tone}>
            {trailingText}
          </Text>
        )}
      </Row>
      {message !== undefined && <Text color={tone}>{message}</Text>}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.smd,
    borderRadius: cornerRadius.lg,
  },
});
