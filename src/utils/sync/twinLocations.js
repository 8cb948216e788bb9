import { groupBy } from '@/utils/groupBy';
import { changeOf } from '@/utils/records/batch';
import { isDeleted } from '@/utils/records/merging';
import { FORMAT_VERSION, MOST_REFILINGS } from '@/utils/records/schema';
import { nameKey } from '@/utils/text/folding';

/** @import { Change } from '@/utils/records/batch' */
/** @import { Version } from '@/utils/records/merging' */
/** @import { Location, Product } from '@/utils/records/schema' */

// She has changed nothing here, so no `updatedAt` moves: every edit and deletion that she makes on
// another device still wins.

/** @type {(twin: Location, joinedTo: string) => Change} */
const joining = ({ id, name }, joinedTo) =>
  changeOf('location', id, (current, now) => {
    if (current?.name !== name) return current;
    const deletedAt = current.updatedAt ?? now.toISOString();
    return { v: FORMAT_VERSION, id, updatedAt: deletedAt, deletedAt, joinedTo };
  });

/** @type {(product: Product, locationId: string) => Change} */
const refiling = (product, locationId) =>
  changeOf('product', product.id, (current) =>
    current && current.locationId === product.locationId
      ? {
          ...current,
          locationId,
          refilings: Math.min((current.refilings ?? 0) + 1, MOST_REFILINGS),
        }
      : current,
  );

/**
 * Makes one location of those that share a name, with all their products, also those that arrive
 * later. Every device keeps the same one: that with the least id.
 * @param {Version[]} locations Tombstones included.
 * @param {Product[]} products
 * @returns {Change[]}
 */
export function joinTwinLocations(locations, products) {
  /** @type {Map<string | null, string>} */
  const successors = new Map();
  for (const location of locations) {
    const joinedTo = 'joinedTo' in location && location.joinedTo;
    // Only towards a lesser id, so that following them always ends.
    if (joinedTo && joinedTo < location.id) successors.set(location.id, joinedTo);
  }
  const live = /** @type {Location[]} */ (locations.filter((location) => !isDeleted(location)));
  const joinings = [...groupBy(live, ({ name }) => nameKey(name)).values()].flatMap((twins) => {
    const [kept, ...others] = twins.sort((a, b) => (a.id < b.id ? -1 : 1));
    others.forEach(({ id }) => successors.set(id, kept.id));
    return others.map((twin) => joining(twin, kept.id));
  });

  /** @type {(id: string | null) => string | undefined} */
  const lastSuccessor = (id) => {
    const next = successors.get(id);
    return next && (lastSuccessor(next) ?? next);
  };
  const refilings = products.flatMap((product) => {
    const locationId = lastSuccessor(product.locationId);
    return locationId ? refiling(product, locationId) : [];
  });
  return [...joinings, ...refilings];
}
