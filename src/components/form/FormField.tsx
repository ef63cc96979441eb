import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Form } from '../../lib/form';
import { useObservedValue } from '../../lib/observable';
import { useFieldScroller, type FieldView } from './FormScrollView';

interface FieldBinding<Value> {
  value: Value;
  error: string | undefined;
  onChange(value: Value): void;
}

interface FormFieldProps<Values, Name extends keyof Values> {
  form: Form<Values>;
  name: Name;
  children(field: FieldBinding<Values[Name]>): ReactNode;
}

/** Connects one control to `form`. It re-renders only when its own value or error changes. */
export function FormField<Values, Name extends keyof Values>({
  form,
  name,
  children: renderControl,
}: FormFieldProps<Values, Name>) {
  const { scrollToInvalidField } = useFieldScroller();
  const viewRef = useRef<FieldView>(null);
  const value = useObservedValue(form, ({ values }) => values[name]);
  const error = useObservedValue(form, ({ errors }) => errors[name]);
  const ownRefusal = useObservedValue(form, ({ refusal }) =>
    refusal?.firstInvalidField === name ? refusal : null,
  );

  useEffect(() => {
    if (ownRefusal) scrollToInvalidField(viewRef.current);
  }, [ownRefusal, scrollToInvalidField]);

  return (
    <View ref={viewRef} collapsable={false}>
      {renderControl({ value, error, onChange: (newValue) => form.setValue(name, newValue) })}
    </View>
  );
}
