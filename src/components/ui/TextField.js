import { useId } from 'react';

import { Field } from './Field';
import { Input } from './Input';

/**
 * @typedef {import('./Field').FieldProps & import('./Input').InputProps & {
 *   above?: import('react').ReactNode,
 * }} TextFieldProps
 */

/** @param {TextFieldProps} props `above` goes between the label and the input. */
export function TextField({ label, error, warning, hint, above, ...input }) {
  const messageId = useId();
  return (
    <Field label={label} error={error} warning={warning} hint={hint} messageId={messageId}>
      {above}
      <Input
        aria-label={label}
        aria-describedby={messageId}
        accessibilityHint={error ?? warning ?? hint}
        isInvalid={Boolean(error)}
        {...input}
      />
    </Field>
  );
}
