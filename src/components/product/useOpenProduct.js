import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** One function for all of a list's rows, so that memoised rows stay as they are. */
export function useOpenProduct() {
  const { navigate } = useNavigation();
  return useCallback((/** @type {string} */ id) => navigate('Product', { id }), [navigate]);
}
