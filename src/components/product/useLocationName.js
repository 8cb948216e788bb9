import { useStore } from '../../services/store';
import { findById } from '../../utils/collection';

/** @param {{ locationId: string | null }} product */
export const useLocationName = ({ locationId }) =>
  useStore((state) => findById(state.locations, locationId)?.name);
