import { createObservable, type Observable } from './observable';

/** The message for each invalid field, with keys in display order. */
export type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

interface FormState<Values> {
  /** A new object after every change. */
  values: Values;
  errors: FieldErrors<Values>;
  /** A new object for each refused submission. Null before the first. */
  refusal: { firstInvalidField: keyof Values | undefined } | null;
}

export interface Form<Values> extends Observable<FormState<Values>> {
  getValues(): Values;
  setValue<Name extends keyof Values>(name: Name, value: Values[Name]): void;
  /** Shows the errors of a refused submission and brings the first into view. */
  showErrors(errors: FieldErrors<Values>): void;
}

function findFirstInvalidField<Values>(errors: FieldErrors<Values>): keyof Values | undefined {
  return (Object.keys(errors) as (keyof Values)[]).find((name) => errors[name] !== undefined);
}

export function hasErrors<Values>(errors: FieldErrors<Values>): boolean {
  return findFirstInvalidField(errors) !== undefined;
}

/** `validateValues` runs on every change. `wasSubmitted` is true once a submission was refused. */
export function createForm<Values>(
  initialValues: Values,
  validateValues: (values: Values, wasSubmitted: boolean) => FieldErrors<Values>,
): Form<Values> {
  const { getState, subscribe, updateState } = createObservable<FormState<Values>>({
    values: initialValues,
    errors: validateValues(initialValues, false),
    refusal: null,
  });

  return {
    getState,
    subscribe,
    getValues: () => getState().values,
    setValue(name, value) {
      const values = { ...getState().values, [name]: value };
      updateState({ values, errors: validateValues(values, getState().refusal !== null) });
    },
    showErrors(errors) {
      updateState({ errors, refusal: { firstInvalidField: findFirstInvalidField(errors) } });
    },
  };
}
