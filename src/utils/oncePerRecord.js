/**
 * Remembers a derived value for as long as its record lives. A change makes a new record, so
 * nothing goes stale and a write derives one value, not thousands.
 * @template {object} R
 * @template V
 * @param {(record: R) => V} derive
 * @returns {(record: R) => V}
 */
export function oncePerRecord(derive) {
  /** @type {WeakMap<R, V>} */
  const known = new WeakMap();
  return (record) => {
    let value = known.get(record);
    if (value === undefined) {
      value = derive(record);
      known.set(record, value);
    }
    return value;
  };
}
