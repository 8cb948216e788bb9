import { Badge } from '@/components/ui/Badge';
import { strings } from '@/utils/locale/en';

/** @import { Tier } from '@/utils/product/expiry' */

/** @type {Record<Tier, import('@/styles/themes').Tone>} */
export const TIER_TONES = {
  expired: 'danger',
  nearExpiry: 'alert',
  urgent: 'caution',
  watch: 'notice',
  safe: 'good',
  undated: 'neutral',
};

/** @param {{ tier: Tier }} props */
export function TierBadge({ tier }) {
  return <Badge label={strings.tiers[tier]} tone={TIER_TONES[tier]} />;
}
