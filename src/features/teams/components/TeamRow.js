import { Chip } from '../../../components/Chip.js';
import { ListRow } from '../../../components/ListRow.js';
import { formatCount, joinDetails } from '../../../lib/formatText.js';
import { ROLE_LABELS } from '../../../lib/labels.js';
import { useMembershipTeam } from '../services.js';

export function TeamRow({ membership, isCurrent = false, onPress }) {
  const { team } = useMembershipTeam(membership);
  const subtitle = joinDetails(
    ROLE_LABELS[membership.role],
    team && formatCount(team.playerCount, 'player'),
    team?.season,
    membership.isPending && 'Waiting to sync',
  );

  return (
    <ListRow
      title={team?.name ?? 'Team'}
      subtitle={subtitle}
      isHighlighted={isCurrent}
      right={isCurrent ? <Chip label="Current" tone="upcoming" /> : null}
      onPress={onPress}
    />
  );
}
