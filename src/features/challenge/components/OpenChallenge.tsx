import { useState } from 'react';

import { AutosaveGuard, FormScrollView } from '../../../components/form';
import { Button, useSubmit, useToast } from '../../../components/ui';
import { createForm } from '../../../lib/form';
import { useAutosave } from '../../../lib/useAutosave';
import { getChallengeFormValues, validateChallengeForm } from '../../../rules/challengeCompletion';
import { useHaptics, useStoreDispatch, useStoreSelector } from '../../../store/hooks';
import { selectToday } from '../../../store/selectors';
import { completeChallenge, saveChallengeForm } from '../../../store/thunks/challenge';
import type { ChallengeDay } from '../../../types/records';
import { ChallengeFields } from './ChallengeFields';
import { ChallengeLayout } from './ChallengeLayout';
import { DayChangedNotice } from './DayChangedNotice';

interface OpenChallengeProps {
  day: ChallengeDay;
  /** Called when "Mark as done" is refused because the date has changed. */
  onExpired(storedDay: ChallengeDay): void;
  /** Called once the form holds nothing unsaved and today's record should replace it. */
  onShowToday(): void;
}

function getDoneMessage(earnedXp: number): string {
  return earnedXp > 0
    ? `Challenge done. +${earnedXp} XP`
    : "Challenge done. You already have this day's XP for it.";
}

/** A challenge that is not done yet. */
export function OpenChallenge({ day, onExpired, onShowToday }: OpenChallengeProps) {
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();
  const playHaptic = useHaptics();
  const today = useStoreSelector(selectToday);
  const [form] = useState(() => createForm(getChallengeFormValues(day), validateChallengeForm));
  const autosave = useAutosave(form, (values) => dispatch(saveChallengeForm(day.date, values)));

  const markAsDone = useSubmit(() =>
    autosave.runFinalWrite(async () => {
      const result = await dispatch(completeChallenge(day.date, form.getValues()));
      switch (result.status) {
        case 'invalid':
          form.showErrors(result.errors);
          return false;
        case 'expired':
          onExpired(result.day);
          return true;
        case 'done':
          playHaptic('correct');
          showToast({ message: getDoneMessage(result.earnedXp) });
          onShowToday();
          return true;
      }
    }),
  );

  async function saveAndShowToday() {
    if (await autosave.flushChanges()) onShowToday();
    else form.showErrors(validateChallengeForm(form.getValues()));
  }

  return (
    <ChallengeLayout
      isScrollable={false}
      footer={<Button icon="checkmark" label="Mark as done" onPress={markAsDone} />}
    >
      <FormScrollView scrollKey={today}>
        {day.date !== today && (
          <DayChangedNotice
            message="A challenge counts only on its own day. Anything you wrote here is kept in Past challenges."
            onShowToday={saveAndShowToday}
          />
        )}
        <ChallengeFields day={day} form={form} autosave={autosave} />
      </FormScrollView>
      <AutosaveGuard autosave={autosave} />
    </ChallengeLayout>
  );
}
