import { useState } from 'react';

import { Card, useSubmit } from '../../../components/ui';
import { trimToNull } from '../../../lib/text';
import { useStoreDispatch } from '../../../store/hooks';
import { completeOnboarding } from '../../../store/thunks/onboarding';
import type { Goal } from '../../../types/enums';
import {
  DEFAULT_REMINDER_TIME,
  DisplayNameField,
  GoalPicker,
  ReminderFields,
  validateDisplayName,
} from '../../profile';
import { IntroStep } from '../components/IntroStep';
import { QuestionStep } from '../components/QuestionStep';
import { useOnboardingSteps } from '../hooks/useOnboardingSteps';

export function OnboardingScreen() {
  const dispatch = useStoreDispatch();
  const { step, showNextStep, showPreviousStep, skipIntro } = useOnboardingSteps();
  const [name, setName] = useState('');
  const [goal, setGoal] = useState<Goal>('general');
  const [reminder, setReminder] = useState({ isEnabled: false, time: DEFAULT_REMINDER_TIME });

  function confirmName() {
    if (!validateDisplayName(name)) showNextStep();
  }

  const saveProfile = useSubmit(() =>
    dispatch(
      completeOnboarding({
        displayName: trimToNull(name),
        goal,
        reminderEnabled: reminder.isEnabled,
        reminderTime: reminder.time,
      }),
    ),
  );

  switch (step) {
    case 'name':
      return (
        <QuestionStep
          overline="Step 1 of 3"
          title="What should we call you?"
          message="It's only for your greeting. There is no account to make."
          onBack={showPreviousStep}
          onContinue={confirmName}
        >
          <Card>
            <DisplayNameField value={name} onChangeText={setName} onSubmitEditing={confirmName} />
          </Card>
        </QuestionStep>
      );
    case 'goal':
      return (
        <QuestionStep
          overline="Step 2 of 3"
          title="What brings you here?"
          message="This picks your first lessons. You can change it at any time."
          onBack={showPreviousStep}
          onContinue={showNextStep}
        >
          <GoalPicker value={goal} onChange={setGoal} />
        </QuestionStep>
      );
    case 'reminder':
      return (
        <QuestionStep
          overline="Step 3 of 3"
          title="Would a reminder help?"
          message="A few minutes a day is plenty, and missing a day is fine."
          continueLabel="Get started"
          onBack={showPreviousStep}
          onContinue={saveProfile}
        >
          <Card>
            <ReminderFields {...reminder} onChange={setReminder} />
          </Card>
        </QuestionStep>
      );
    default:
      return <IntroStep cardName={step} onContinue={showNextStep} onSkip={skipIntro} />;
  }
}
