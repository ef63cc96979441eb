import { FormField, FormTextField } from '../../../components/form';
import { Card, ChoiceGroup, Column, Text } from '../../../components/ui';
import { SETTING_LABELS } from '../../../content/labels';
import { getMaximumEntryDate } from '../../../rules/journalForm';
import { useStoreSelector } from '../../../store/hooks';
import { selectToday } from '../../../store/selectors';
import type { JournalEntry } from '../../../types/records';
import { ComfortScale } from '../../comfort';
import type { JournalForm } from '../hooks/useJournalForm';
import { DateField } from './DateField';
import { TechniquePicker } from './TechniquePicker';

interface JournalFieldsProps {
  form: JournalForm;
  savedEntry: JournalEntry | null;
}

/** The required fields come first, so a short entry needs no scrolling. */
export function JournalFields({ form, savedEntry }: JournalFieldsProps) {
  const maximumDate = getMaximumEntryDate(useStoreSelector(selectToday), savedEntry);
  return (
    <>
      <Card>
        <FormField form={form} name="comfort">
          {(field) => <ComfortScale {...field} label="How comfortable did you feel?" />}
        </FormField>
        <FormTextField
          multiline
          form={form}
          name="wentWell"
          label="What went well"
          placeholder="Small things count"
        />
        <FormTextField
          multiline
          form={form}
          name="improve"
          label="What to improve"
          placeholder="One thing to try next time"
        />
      </Card>
      <Card>
        <FormField form={form} name="setting">
          {(field) => (
            <Column>
              <Text variant="label">Setting</Text>
              <ChoiceGroup {...field} label="Setting" options={SETTING_LABELS} />
            </Column>
          )}
        </FormField>
        <FormField form={form} name="date">
          {(field) => <DateField {...field} maximumDate={maximumDate} />}
        </FormField>
        <FormTextField form={form} name="who" label="Who (optional)" placeholder="A name or role" />
      </Card>
      <Card>
        <FormField form={form} name="techniqueLessonIds">
          {({ value, onChange }) => <TechniquePicker selectedIds={value} onChange={onChange} />}
        </FormField>
      </Card>
    </>
  );
}
