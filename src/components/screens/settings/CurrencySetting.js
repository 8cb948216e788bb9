import { useState } from 'react';

import { CurrencyDialog } from '@/components/product/CurrencyDialog';
import { useDefaultCurrency } from '@/components/product/hooks';
import { Tappable } from '@/components/ui/Tappable';
import { useLocale } from '@/components/ui/useLocale';
import { changeSettings } from '@/services/app/settings';
import { SettingRow } from './SettingRow';

export function CurrencySetting() {
  const { words } = useLocale();
  const currency = useDefaultCurrency();
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Tappable aria-label={words.currencies.chosen(currency)} onPress={() => setChoosing(true)}>
        <SettingRow label={words.fields.currency} value={currency} />
      </Tappable>
      {isChoosing && (
        <CurrencyDialog
          value={currency}
          note={words.currencies.defaultNote}
          onPick={(picked) => changeSettings({ currency: picked })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
