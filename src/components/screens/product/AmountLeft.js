import { useShelf } from '@/components/product/hooks';
import { Chips, optionsOf } from '@/components/ui/Chips';
import { Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/components/ui/useLocale';
import { noteAmount } from '@/services/products/using';
import { space } from '@/styles/tokens';
import { daysBetween } from '@/utils/calendar/days';
import { AMOUNT_NAMES, AMOUNTS, nearestAmount } from '@/utils/pace/amounts';
import { forecastOf } from '@/utils/pace/forecast';
import { around, roughly, roughPercent } from '@/utils/pace/wording';
import { expiryOf } from '@/utils/product/expiry';

/** @typedef {{ product: import('@/utils/records/schema').Product }} Props */

// Past this many days, naming a month would be absurd.
const YEARS_OFF = 730;
const SNUG = { flexGrow: 1, paddingHorizontal: space.sm };

/** @param {Props & { forecast: import('@/utils/pace/forecast').Forecast, today: string }} props */
function Forecast({ product, forecast, today }) {
  const locale = useLocale();
  const { words, format } = locale;
  const { pace } = words;
  const { basis, count, days, finishDay, leftAtExpiry: left } = forecast;
  const daysToGo = daysBetween(today, finishDay);
  const isInTime = finishDay <= (expiryOf(product) ?? '');
  return (
    <Stack testID="forecast" aria-live="polite">
      <Text preset="label" color={left > 0 ? 'orange' : 'text'}>
        {left > 0
          ? pace.willBeLeft(roughPercent(left))
          : daysToGo > YEARS_OFF
            ? pace.lastsLong(roughly(daysToGo, words))
            : pace[isInTime ? 'finishesInTime' : 'finishes'](around(finishDay, today, locale))}
      </Text>
      <Text preset="small" color="muted">
        {basis === 'amount'
          ? pace.byAmount(format.day(String(product.amountDate)))
          : pace[basis === 'same' ? 'bySame' : 'byType'](count, roughly(days, words))}
      </Text>
    </Stack>
  );
}

/** @param {Props} props How much is left of an open product, and what follows from it. */
export function AmountLeft({ product }) {
  const { words } = useLocale();
  const shelf = useShelf();
  const { id, amountLeft, amountDate } = product;
  const forecast = forecastOf(product, shelf);
  const isOfToday = amountDate === shelf.today;
  const asks = forecast?.hasPassed && !isOfToday;
  return (
    <Stack gap="sm">
      <Text preset="label">{asks ? words.pace.howMuch : words.fields.amountLeft}</Text>
      <Chips
        label={words.fields.amountLeft}
        options={optionsOf(AMOUNT_NAMES, words.amounts)}
        chipStyle={SNUG}
        value={amountLeft && !asks ? nearestAmount(amountLeft) : null}
        onChange={(name) => noteAmount(id, AMOUNTS[name])}
        // On a later day, the same amount again is news.
        onClear={() => noteAmount(id, isOfToday ? null : (amountLeft ?? null))}
      />
      {!forecast && amountLeft && product.state === 'inUse' ? (
        <Text preset="small" color="muted">
          {product.openedDate ? words.pace.tooEarly : words.form.needsOpenedDate}
        </Text>
      ) : null}
      {forecast && !forecast.hasPassed && (
        <Forecast product={product} forecast={forecast} today={shelf.today} />
      )}
    </Stack>
  );
}
