import { LabelledInput, type LabelledInputProps } from '../../../components/ui';
import { MAX_DISPLAY_NAME_LENGTH, validateTextLength } from '../../../rules/textLimits';

type DisplayNameFieldProps = Omit<LabelledInputProps, 'label' | 'error'> & { value: string };

export function DisplayNameField(props: DisplayNameFieldProps) {
  return (
    <LabelledInput
      {...props}
      label="Name (optional)"
      placeholder="First name or nickname"
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      enterKeyHint="done"
      error={validateTextLength(props.value, MAX_DISPLAY_NAME_LENGTH)}
    />
  );
}
