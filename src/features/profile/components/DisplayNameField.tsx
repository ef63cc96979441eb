import { LabelledInput, type LabelledInputProps } from '../../../components/ui';
import { MAX_DISPLAY_NAME_LENGTH, validateTextLength } from '../../../rules/textLimits';

export const DISPLAY_NAME_INPUT_PROPS = {
  label: 'Name (optional)',
  placeholder: 'First name or nickname',
  autoCapitalize: 'words',
  autoComplete: 'given-name',
  autoCorrect: false,
  enterKeyHint: 'done',
} satisfies LabelledInputProps;

export function validateDisplayName(name: string): string | undefined {
  return validateTextLength(name, MAX_DISPLAY_NAME_LENGTH);
}

type DisplayNameFieldProps = Omit<LabelledInputProps, 'label' | 'error'> & { value: string };

export function DisplayNameField(props: DisplayNameFieldProps) {
  return (
    <LabelledInput
      {...props}
      {...DISPLAY_NAME_INPUT_PROPS}
      error={validateDisplayName(props.value)}
    />
  );
}
