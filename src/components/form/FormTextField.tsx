import { useRef } from 'react';
import { View } from 'react-native';

import type { Form } from '../../lib/form';
import { LabelledInput, type LabelledInputProps } from '../ui';
import { FormField } from './FormField';
import { useFieldScroller, type FieldView } from './FormScrollView';

interface FormTextFieldProps<Values, Name> extends Pick<
  LabelledInputProps,
  'label' | 'placeholder' | 'multiline'
> {
  form: Form<Values>;
  name: Name;
}

/** A text input connected to `form`, which stays above the keyboard while it has focus. */
export function FormTextField<Name extends string, Values extends Record<Name, string>>({
  form,
  name,
  ...inputProps
}: FormTextFieldProps<Values, Name>) {
  const { setFocusedField, scrollToFieldIfFocused } = useFieldScroller();
  const viewRef = useRef<FieldView>(null);
  return (
    <View
      ref={viewRef}
      collapsable={false}
      onLayout={() => scrollToFieldIfFocused(viewRef.current)}
    >
      <FormField form={form} name={name}>
        {({ value, error, onChange }) => (
          <LabelledInput
            {...inputProps}
            autoComplete="off"
            value={value}
            error={error}
            onChangeText={(text) => onChange(text as Values[Name])}
            onFocus={() => setFocusedField(viewRef.current)}
            onBlur={() => setFocusedField(null)}
          />
        )}
      </FormField>
    </View>
  );
}
