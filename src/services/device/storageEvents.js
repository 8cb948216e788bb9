/**
 * On a phone nothing else writes the app's storage.
 * @type {(listener: (key: string | null) => void) => () => void}
 */
export const onChangedElsewhere = () => () => {};
