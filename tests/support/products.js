import { collect } from '@/utils/inventory/collect';
import { dayAt } from './property';
import { entriesOf, productRecord } from './records';

export const TODAY = '2027-01-05';

/** A collection as the app would load it from these stored records. */
export const collectionOf = (stored) => collect(entriesOf(stored));

export const product = (fields) => collectionOf({ products: [productRecord(fields)] }).products[0];

/** What to store for jars that expire in so many days. */
export const expiringIn = (...days) => ({
  products: days.map((left, index) =>
    productRecord({ name: `Jar ${index}`, shelfLifeDate: dayAt(left) }),
  ),
});
