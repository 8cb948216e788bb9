import { create } from 'zustand';

import { localeOf } from '@/utils/locale/display';
import { en } from '@/utils/locale/en';

/** The language in use. Components get it from `useLocale`. */
export const useLocaleStore = create(() => localeOf(en));
