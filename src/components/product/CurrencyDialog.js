import { useState } from 'react';

import { Chips } from '@/components/ui/Chips';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useLocale } from '@/components/ui/useLocale';
import { useStore } from '@/services/state/store';
import { earlierValues } from '@/utils/form/suggestions';
import { CURRENCIES, isCurrency, USUAL_CURRENCIES } from '@/utils/money/currencies';
import { plainForm } from '@/utils/text/cleaning';

/**
 * Offers the user's own currencies and the usual ones, and any other by its code.
 * @param {{ value: string, note?: string, onPick: (currency: string) => void, onClose: () => void }} props
 */
export function CurrencyDialog({ value, note, onPick, onClose }) {
  const { words } = useLocale();
  const [atHand] = useState(() =>
    [
      ...new Set([
        value,
        ...earlierValues(useStore.getState().products, 'currency'),
        ...USUAL_CURRENCIES,
      ]),
    ].filter(isCurrency),
  );
  const [typed, setTyped] = useState('');
  const start = plainForm(typed).toUpperCase();
  const offered = start ? CURRENCIES.filter((code) => code.startsWith(start)) : atHand;

  /** @param {string} currency */
  function pick(currency) {
    onClose();
    onPick(currency);
  }

  return (
    <Dialog title={words.fields.currency} message={note} onCancel={onClose}>
      <Chips
        label={words.fields.currency}
        options={offered.map((code) => ({ value: code, label: code }))}
        value={value}
        onChange={pick}
        onClear={() => pick(value)}
      />
      <TextField
        label={words.currencies.search}
        hint={offered.length > 0 ? words.currencies.searchHint : words.currencies.none}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
      />
    </Dialog>
  );
}
