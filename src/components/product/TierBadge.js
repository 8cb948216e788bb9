import { Badge } from '@/components/ui/Badge';
import { useLocale } from '@/components/ui/useLocale';

/** @import { Tier } from '@/utils/product/expiry' */

/** @type {Record<Tier, import('@/styles/themes').Tone>} */
export const TIER_TONES = {
  expired: 'danger',
  nearExpiry: 'alert',
  urgent: 'caution',
  watch: 'notice',
  safe: 'good',
  openUndated: 'neutral',
  undated: 'neutral',
  noDate: 'neutral',
};

/** @param {{ tier: Tier }} props */
export function TierBadge({ tier }) {
  const { words } = useLocale();
  return <Badge label={words.tiers[tier]} tone={TIER_TONES[tier]} />;
}
