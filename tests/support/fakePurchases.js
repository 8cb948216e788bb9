// react-native-purchases with canned answers. Its errors have the real ones' codes.
const { PURCHASES_ERROR_CODE } = jest.requireActual('@revenuecat/purchases-typescript-internal');

const offer = (identifier, title, priceString, subscriptionPeriod) => ({
  identifier,
  product: { identifier: `pro.${subscriptionPeriod}`, title, priceString, subscriptionPeriod },
});

export const appStore = {
  /** `owned` is the Apple Account's product, and `isLinked` whether this install is known to have it. */
  reset: () =>
    Object.assign(appStore, {
      owned: null,
      isLinked: false,
      failsWith: null,
      /** Set it to have the SDK answer from its cache once, and refresh two seconds later. */
      cachedAt: null,
      listener: null,
      calls: [],
    }),
  /** What the SDK does by itself, on a renewal, a lapse or an approval. */
  announce(owned) {
    Object.assign(appStore, { owned, isLinked: true });
    return appStore.listener(customerInfo());
  },
};
appStore.reset();

function customerInfo() {
  const pro = { productIdentifier: appStore.owned, expirationDate: '2027-02-05T10:00:00Z' };
  return {
    entitlements: { active: appStore.owned && appStore.isLinked ? { pro } : {} },
    requestDate: new Date().toISOString(),
  };
}

/** The cache keeps its request's date, but its entitlement has run out by the device's clock. */
function cachedCustomerInfo() {
  const requestDate = appStore.cachedAt;
  if (!requestDate) return customerInfo();
  appStore.cachedAt = null;
  setTimeout(() => appStore.failsWith || appStore.listener(customerInfo()), 2000);
  return { entitlements: { active: {} }, requestDate };
}

const call = (name, answer) => async (argument) => {
  appStore.calls.push(name);
  const code = appStore.failsWith;
  if (!appStore.calls.includes('configure')) throw new Error('There is no singleton instance');
  if (code === 'silence') return new Promise(() => {});
  if (code) throw Object.assign(new Error(`Error ${code}`), { code, userCancelled: code === '1' });
  return answer(argument);
};

export default {
  PURCHASES_ERROR_CODE,
  configure({ apiKey }) {
    if (typeof apiKey !== 'string') throw new Error('Invalid API key');
    appStore.calls.push('configure');
  },
  addCustomerInfoUpdateListener(listener) {
    appStore.listener = listener;
  },
  getCustomerInfo: call('getCustomerInfo', cachedCustomerInfo),
  getOfferings: call('getOfferings', () => ({
    current: {
      availablePackages: [
        offer('$rc_annual', 'Yearly', '€14.99', 'P1Y'),
        offer('$rc_three_month', 'Quarterly', '€4.99', 'P3M'),
      ],
    },
  })),
  purchasePackage: call('purchasePackage', ({ product }) => {
    if (appStore.owned) throw Object.assign(new Error('Already owned'), { code: '6' });
    Object.assign(appStore, { owned: product.identifier, isLinked: true });
    return { customerInfo: customerInfo() };
  }),
  restorePurchases: call('restorePurchases', () => {
    appStore.isLinked = true;
    return customerInfo();
  }),
};
