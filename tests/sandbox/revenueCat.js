// The four calls that RevenueCat's web SDK makes with a test key, for one Apple Account.
const DAY_MS = 86_400_000;

const PLANS = [
  {
    id: 'pro.yearly',
    offer: '$rc_annual',
    title: 'Yearly',
    euros: 14.99,
    period: 'P1Y',
    days: 365,
  },
  {
    id: 'pro.monthly',
    offer: '$rc_monthly',
    title: 'Monthly',
    euros: 1.99,
    period: 'P1M',
    days: 30,
  },
];

const OFFERINGS = {
  current_offering_id: 'default',
  offerings: [
    {
      identifier: 'default',
      description: 'Pro',
      metadata: null,
      packages: PLANS.map(({ id, offer }) => ({
        identifier: offer,
        platform_product_identifier: id,
      })),
    },
  ],
};

const productOf = ({ id, title, euros, period }) => ({
  identifier: id,
  product_type: 'subscription',
  title,
  description: null,
  default_purchase_option_id: 'base',
  purchase_options: {
    base: {
      id: 'base',
      price_id: id,
      base: {
        period_duration: period,
        cycle_count: 1,
        price: { amount_micros: Math.round(euros * 1e6), currency: 'EUR' },
      },
    },
  },
});

function createRevenueCat() {
  let subscription = null;
  /** The installs that have bought or restored it. */
  const linked = new Set();

  function subscriber(user) {
    const now = new Date().toISOString();
    const own = linked.has(user) && subscription;
    return {
      request_date: now,
      subscriber: {
        original_app_user_id: user,
        first_seen: now,
        management_url: null,
        non_subscriptions: {},
        entitlements: own ? { pro: own } : {},
        subscriptions: own ? { [own.product_identifier]: own } : {},
      },
    };
  }

  function buy({ app_user_id: user, product_id: id }) {
    linked.add(user);
    subscription = {
      product_identifier: id,
      purchase_date: new Date().toISOString(),
      expires_date: new Date(
        Date.now() + PLANS.find((plan) => plan.id === id).days * DAY_MS,
      ).toISOString(),
      period_type: 'normal',
      store: 'test_store',
      is_sandbox: true,
    };
    return subscriber(user);
  }

  function restore(user) {
    linked.add(user);
    return {};
  }

  return {
    lapse() {
      if (subscription) subscription.expires_date = new Date(Date.now() - DAY_MS).toISOString();
    },
    /** Undefined for a path that is not RevenueCat's. */
    answer(path, body) {
      const [, user] = /^\/(?:v1\/subscribers|restore)\/([^/]+)$/.exec(path) ?? [];
      if (user)
        return (path.startsWith('/restore') ? restore : subscriber)(decodeURIComponent(user));
      if (path === '/v1/receipts') return buy(JSON.parse(body));
      if (path.endsWith('/offerings')) return OFFERINGS;
      if (path.endsWith('/products')) return { product_details: PLANS.map(productOf) };
    },
  };
}

module.exports = { createRevenueCat };
