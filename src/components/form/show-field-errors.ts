import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { AttemptOptions } from '../../store/attempt-task';

/** The options that make an action's refusal appear at the field of `form` that it names. */
export const showFieldErrors = <Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): AttemptOptions => ({
  errorMessage: 'That could not be saved. Your entries are still here, so try again.',
  onFieldError: (field, message) => {
    if (!(field in form.getValues())) return false;
    form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
    return true;
  },
});
