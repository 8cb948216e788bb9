import { useState } from 'react';

import { CurrencyDialog } from '@/components/product/CurrencyDialog';
import { useDefaultCurrency } from '@/components/product/hooks';
import { Chips } from '@/components/ui/Chips';
import { Tappable } from '@/components/ui/Tappable';
import { useLocale } from '@/components/ui/useLocale';
import { refreshLanguage } from '@/services/app/language';
import { changeSettings } from '@/services/app/settings';
import { useStore } from '@/services/state/store';
import { knownLanguage, LANGUAGE_CODES, LANGUAGES } from '@/utils/locale/languages';
import { SettingRow } from './SettingRow';

const DEVICE = 'device';

export function LanguageSetting() {
  const { words } = useLocale();
  const chosen = useStore((state) => knownLanguage(state.settings.locale));
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-label={words.settings.language}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      >
        <SettingRow
          label={words.settings.language}
          value={LANGUAGES[knownLanguage(words.language) ?? 'en'].name}
        />
      </Tappable>
      {isOpen && (
        <Chips
          label={words.settings.language}
          options={[
            { value: DEVICE, label: words.settings.deviceLanguage },
            ...LANGUAGE_CODES.map((value) => ({ value, label: LANGUAGES[value].name })),
          ]}
          value={chosen ?? DEVICE}
          onChange={(value) => changeSettings({ locale: value === DEVICE ? null : value })}
          // Tapped again, it tries again after a failed load.
          onClear={refreshLanguage}
        />
      )}
    </>
  );
}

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
