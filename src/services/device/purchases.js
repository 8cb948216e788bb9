import pTimeout from 'p-timeout';
import Purchases from 'react-native-purchases';

import { fail, Refusal } from '@/utils/result';
import { logFailure } from './log';

/** @import { CustomerInfo, PurchasesPackage } from 'react-native-purchases' */
/** @import { Entitlement } from '@/utils/records/schema' */

/**
 * @typedef {object} Plan
 * @property {string} id
 * @property {string} title
 * @property {string} price As the store words it.
 * @property {string | null} period In ISO 8601, such as P1M. Null where it is paid once.
 * @property {() => Promise<Entitlement | null>} buy Null when the user cancels.
 */

const ENTITLEMENT = 'pro';
const PATIENCE = { milliseconds: 15_000 };
const ERRORS = Purchases.PURCHASES_ERROR_CODE;

/** @type {(info: CustomerInfo) => Entitlement} */
function entitlementIn({ entitlements, requestDate }) {
  const active = entitlements.active[ENTITLEMENT];
  return {
    isPro: Boolean(active),
    productId: active?.productIdentifier ?? null,
    expiresAt: active?.expirationDate ?? null,
    checkedAt: requestDate,
  };
}

/** @param {any} cause In a browser it is no Error. */
function refuse(cause) {
  if (cause?.code === ERRORS.PAYMENT_PENDING_ERROR) return new Refusal(fail('paymentPending'));
  logFailure('the store', cause);
  const isUnreachable =
    cause?.name === 'TimeoutError' ||
    [ERRORS.NETWORK_ERROR, ERRORS.OFFLINE_CONNECTION_ERROR].includes(cause?.code);
  return new Refusal(fail(isUnreachable ? 'storeUnreachable' : 'storeRefused'));
}

/** @type {<T>(call: Promise<T>) => Promise<T>} */
const worded = (call) => call.catch((cause) => Promise.reject(refuse(cause)));

/** @type {(key: string, onChange: (entitlement: Entitlement) => void) => Promise<void>} */
export async function configure(key, onChange) {
  Purchases.configure({ apiKey: key });
  Purchases.addCustomerInfoUpdateListener((info) => onChange(entitlementIn(info)));
}

export const check = () =>
  worded(pTimeout(Purchases.getCustomerInfo(), PATIENCE)).then(entitlementIn);

// Buying and restoring have no time-out: the system's sheet stays open for as long as the user likes.

export const restore = () => worded(Purchases.restorePurchases()).then(entitlementIn);

/** @param {PurchasesPackage} offer */
async function buy(offer) {
  try {
    return entitlementIn((await Purchases.purchasePackage(offer)).customerInfo);
  } catch (/** @type {any} */ cause) {
    if (cause?.code === ERRORS.PURCHASE_CANCELLED_ERROR) return null;
    if (cause?.code === ERRORS.PRODUCT_ALREADY_PURCHASED_ERROR) return restore();
    throw refuse(cause);
  }
}

/** @returns {Promise<Plan[]>} */
export async function plans() {
  const { current } = await worded(pTimeout(Purchases.getOfferings(), PATIENCE));
  return (current?.availablePackages ?? []).map((offer) => ({
    id: offer.identifier,
    title: offer.product.title,
    price: offer.product.priceString,
    period: offer.product.subscriptionPeriod,
    buy: () => buy(offer),
  }));
}
