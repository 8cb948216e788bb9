const base = window.location.origin;

async function loadPurchases() {
  const { default: Purchases } = await import('react-native-purchases');
  const purchases = await import('@/services/device/purchases');
  await Purchases.setProxyURL(base);
  return {
    ...purchases,
    // In a browser the SDK only asks again. This is the part that the App Store would play.
    async restore() {
      await fetch(`/restore/${encodeURIComponent(await Purchases.getAppUserID())}`, {
        method: 'POST',
      });
      return purchases.restore();
    },
  };
}

export const pro = {
  key: 'test_sandbox',
  links: { terms: `${base}/controls`, privacy: `${base}/controls` },
  loadPurchases,
  loadCloud: () => import('@/services/device/cloud'),
};
