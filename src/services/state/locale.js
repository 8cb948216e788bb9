import { create } from 'zustand';

import { localeOf } from '@/utils/locale/display';
import { words as en } from '@/utils/locale/en/words';

/** The language in use. Components get it from `useLocale`. */
export const useLocaleStore = create(() => localeOf(en));
