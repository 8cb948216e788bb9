import { styled } from 'styled-components/native';

import { color, TONES } from '../../../styles/themes';
import { radius, space } from '../../../styles/tokens';
import { TIERS } from '../../../utils/expiry';
import { strings } from '../../../utils/strings';
import { TIER_TONES } from '../../product/TierBadge';
import { Wrap } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';

/** @import { Tier } from '../../../utils/expiry' */

const Counts = styled(Wrap)`
  padding: ${space.xs}px;
  border-radius: ${radius.lg}px;
  background-color: ${color('surface')};
`;

const Count = styled(Tappable)`
  flex-grow: 1;
  padding: ${space.sm}px 2px;
`;

/** @param {{ byTier: Record<Tier, unknown[]>, onOpen: (tier: Tier) => void }} props */
export function TierCounts({ byTier, onOpen }) {
  return (
    <Counts>
      {TIERS.map((tier) => {
        const count = byTier[tier].length;
        const ink = count > 0 ? TONES[TIER_TONES[tier]].ink : 'muted';
        return (
          <Count
            key={tier}
            aria-label={strings.home.tierCount(strings.tiers[tier], count)}
            onPress={() => onOpen(tier)}
          >
            <Text preset="title" color={ink} align="center">
              {count}
            </Text>
            <Text preset="tag" color={ink} align="center">
              {strings.tiers[tier]}
            </Text>
          </Count>
        );
      })}
    </Counts>
  );
}
