import { AccessibilityInfo } from 'react-native';

import { FormField, FormTextField } from '../../../components/form';
import { Card, SwitchRow } from '../../../components/ui';
import type { Autosave } from '../../../lib/autosave';
import type { Form } from '../../../lib/form';
import type { ChallengeFormValues } from '../../../rules/challengeCompletion';
import type { ChallengeDay } from '../../../types/records';
import { ComfortScale } from '../../comfort';
import { getTaskText } from '../lib/taskText';
import { TaskCard } from './TaskCard';

interface ChallengeFieldsProps {
  day: ChallengeDay;
  form: Form<ChallengeFormValues>;
  autosave: Autosave;
}

export function ChallengeFields({ day, form, autosave }: ChallengeFieldsProps) {
  const saveChoice: typeof form.setValue = (name, value) => {
    form.setValue(name, value);
    void autosave.flushChanges();
  };

  function switchVersion(isGentler: boolean) {
    saveChoice('isGentler', isGentler);
    AccessibilityInfo.announceForAccessibility(getTaskText({ ...day, isGentler }));
  }

  return (
    <>
      <FormField form={form} name="isGentler">
        {({ value: isGentler }) => (
          <TaskCard day={{ ...day, isGentler }}>
            <SwitchRow
              label="Gentler version"
              description="A smaller step, same XP"
              isOn={isGentler}
              onChange={switchVersion}
            />
          </TaskCard>
        )}
      </FormField>
      <Card overline="Before you go (optional)">
        <FormField form={form} name="expectedComfort">
          {({ value }) => (
            <ComfortScale
              label="How comfortable do you expect to feel?"
              value={value}
              onChange={(comfort) => saveChoice('expectedComfort', comfort)}
              onClear={() => saveChoice('expectedComfort', null)}
            />
          )}
        </FormField>
        <FormTextField
          multiline
          form={form}
          name="fear"
          label="What do you fear might happen?"
          placeholder="Saved as you type, to check afterwards"
        />
      </Card>
      <Card overline="Afterwards (optional)">
        <FormField form={form} name="actualComfort">
          {({ value }) => (
            <ComfortScale
              label="How comfortable did you feel?"
              value={value}
              onChange={(comfort) => saveChoice('actualComfort', comfort)}
              onClear={() => saveChoice('actualComfort', null)}
            />
          )}
        </FormField>
        <FormTextField
          multiline
          form={form}
          name="note"
          label="Your note"
          placeholder="What really happened?"
        />
      </Card>
    </>
  );
}
