import { ZONES } from 'arcbook-functions/domain/enums.js';
import { XStack, YStack } from 'tamagui';
import { Note } from '../../../components/Note.js';
import { Body } from '../../../components/Text.js';
import { formatMarkedPercent, formatTally } from '../../../lib/formatText.js';
import { ZONE_LABELS } from '../../../lib/labels.js';
import { insertBreakPoint, TableCell } from './TableCell.js';

const FLEX = { zone: 10, tally: 10, percent: 7, team: 9 };
const HEADINGS = { zone: 'Zone', tally: 'Made/att', percent: '%', team: 'Team %' };

function ZoneRow({ label, tally, teamTally, isTotal = false }) {
  return (
    <XStack
      role="row"
      alignItems="center"
      minHeight={46}
      paddingVertical="$1"
      borderTopWidth={1}
      borderColor={isTotal ? '$cyanBorder' : '$divider'}
    >
      <Body role="rowheader" isProportional weight="semibold" fontSize={13} flex={FLEX.zone}>
        {label}
      </Body>
      <Body role="cell" isProportional fontSize={13} textAlign="right" flex={FLEX.tally}>
        {insertBreakPoint(formatTally(tally))}
      </Body>
      <TableCell
        role="cell"
        flex={FLEX.percent}
        tone={tally.attempted > 0 ? 'accent' : 'secondary'}
        value={formatMarkedPercent(tally)}
      />
      <TableCell
        role="cell"
        flex={FLEX.team}
        tone="secondary"
        value={teamTally ? formatMarkedPercent(teamTally) : '…'}
        detail={teamTally && formatTally(teamTally)}
      />
    </XStack>
  );
}

/** `teamZones` is null until the team's figures have loaded. */
export function ZoneTable({ zones, teamZones }) {
  return (
    <YStack role="table" aria-label="Shooting by zone">
      <XStack role="row" paddingVertical="$2">
        {Object.entries(HEADINGS).map(([column, heading]) => (
          <Note
            key={column}
            role="columnheader"
            flex={FLEX[column]}
            weight="semibold"
            textAlign={column === 'zone' ? 'left' : 'right'}
          >
            {heading}
          </Note>
        ))}
      </XStack>
      {ZONES.map((zone) => (
        <ZoneRow
          key={zone}
          label={ZONE_LABELS[zone]}
          tally={zones[zone]}
          teamTally={teamZones?.[zone]}
        />
      ))}
      <ZoneRow isTotal label="Total" tally={zones.total} teamTally={teamZones?.total} />
    </YStack>
  );
}
