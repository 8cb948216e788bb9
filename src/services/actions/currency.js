import { deviceCurrency } from '@/services/device/region';
import { useStore } from '@/services/state/store';
import { isCurrency, USUAL_CURRENCIES } from '@/utils/money/currencies';

/** The currency of a new price: her choice, or until she makes one, the device's. */
export function useDefaultCurrency() {
  const chosen = useStore((state) => state.settings.currency);
  return isCurrency(chosen) ? chosen : ([deviceCurrency()].find(isCurrency) ?? USUAL_CURRENCIES[0]);
}
