import { useStore } from '@/services/state/store';
import { findById } from '@/utils/records/collection';

/** @param {{ locationId: string | null }} product */
export const useLocationName = ({ locationId }) =>
  useStore((state) => findById(state.locations, locationId)?.name);
