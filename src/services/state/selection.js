import { create } from 'zustand';

/** The ids ticked in Inventory. Null while the user is not selecting. */
export const useSelection = create(() => ({ ids: /** @type {Set<string> | null} */ (null) }));

/** @param {Iterable<string>} ids */
export const select = (ids) => useSelection.setState({ ids: new Set(ids) });

export const stopSelecting = () => useSelection.setState({ ids: null });

/** @param {string} id */
export function toggleSelected(id) {
  const ids = new Set(useSelection.getState().ids);
  if (!ids.delete(id)) ids.add(id);
  useSelection.setState({ ids });
}
