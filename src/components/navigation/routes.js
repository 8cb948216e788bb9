/** @typedef {{ Home: undefined, Inventory: undefined, Add: undefined, Settings: undefined }} TabParams */

/**
 * @typedef {{
 *   Onboarding: undefined,
 *   Tabs: import('@react-navigation/native').NavigatorScreenParams<TabParams> | undefined,
 *   Product: { id: string },
 *   Form: { id?: string, barcode?: string } | undefined,
 *   Scan: undefined,
 *   Locations: undefined,
 *   Upcoming: undefined,
 * }} StackParams
 */

/**
 * @template {keyof StackParams} Name
 * @typedef {import('@react-navigation/native-stack').NativeStackScreenProps<StackParams, Name>} ScreenProps
 */

/**
 * @template {keyof TabParams} Name
 * @typedef {import('@react-navigation/native').CompositeScreenProps<
 *   import('@react-navigation/bottom-tabs').BottomTabScreenProps<TabParams, Name>,
 *   ScreenProps<'Tabs'>
 * >} TabProps
 */

export {};
