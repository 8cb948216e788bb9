import { useLocaleStore } from '@/services/state/locale';

/** The app's own English, so that tests of rules can assert what the user would read. */
export const { format } = useLocaleStore.getInitialState();

export const worded = (messages) =>
  Object.fromEntries(
    Object.entries(messages).map(([field, message]) => [field, format.message(message)]),
  );
