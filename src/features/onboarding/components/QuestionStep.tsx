import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Text, useAnnouncement } from '../../../components/ui';
import { spacing } from '../../../theme';
import { OnboardingLayout } from './OnboardingLayout';

interface QuestionStepProps {
  overline: string;
  title: string;
  message: string;
  continueLabel?: string;
  onBack(): void;
  onContinue(): void;
  children: ReactNode;
}

export function QuestionStep({
  overline,
  title,
  message,
  continueLabel = 'Continue',
  onBack,
  onContinue,
  children,
}: QuestionStepProps) {
  useAnnouncement(title);
  return (
    <OnboardingLayout
      onBack={onBack}
      footer={<Button label={continueLabel} onPress={onContinue} />}
    >
      <Column style={styles.heading}>
        <Text variant="overline" color="brand">
          {overline}
        </Text>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        <Text variant="message" color="softText">
          {message}
        </Text>
      </Column>
      {children}
    </OnboardingLayout>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
