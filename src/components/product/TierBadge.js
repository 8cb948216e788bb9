import { strings } from '../../utils/strings';
import { Badge } from '../ui/Badge';

/** @import { Tier } from '../../utils/expiry' */

/** @type {Record<Tier, import('../../styles/themes').Tone>} */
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
