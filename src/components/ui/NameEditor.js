import { useRef, useState } from 'react';

import { Button } from './Button';
import { TextField } from './TextField';
import { useLocale } from './useLocale';

/**
 * One name to add or change. A refused name stays in the field, with the reason beside it.
 * @param {{
 *   label: string, action: string, initial?: string, onClose?: () => void,
 *   onSubmit: (name: string) => Promise<import('@/utils/result').Result<unknown>>,
 * }} props
 */
export function NameEditor({ label, action, initial = '', onSubmit, onClose }) {
  const { words, format } = useLocale();
  const [name, setName] = useState(initial);
  const [error, setError] = useState(
    /** @type {import('@/utils/result').Message | undefined} */ (undefined),
  );
  const isBusy = useRef(false);

  async function submit() {
    if (isBusy.current) return;
    isBusy.current = true;
    const result = await onSubmit(name);
    isBusy.current = false;
    setError(result.ok ? undefined : result.message);
    if (!result.ok) return;
    setName('');
    onClose?.();
  }

  return (
    <>
      <TextField
        label={label}
        value={name}
        error={error && format.message(error)}
        autoFocus={Boolean(initial)}
        returnKeyType="done"
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
      <Button label={action} onPress={submit} />
      {onClose && <Button preset="plain" label={words.actions.cancel} onPress={onClose} />}
    </>
  );
}
