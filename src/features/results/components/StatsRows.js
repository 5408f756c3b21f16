import { sortTeamRows } from 'arcbook-functions/domain/teamStats.js';
import { Fragment, memo } from 'react';
import { YStack } from 'tamagui';
import { Deferred } from '../../../components/Deferred.js';
import { FewShotsNote } from '../../../components/FewShotsNote.js';
import { Note } from '../../../components/Note.js';
import { SectionHeading } from '../../../components/Text.js';
import { StatsRow } from './StatsRow.js';

const PLAYERS_PER_SCREEN = 6;

/** The team's `total` above each player's row, former players last. `onOpen` receives a row. */
export const StatsRows = memo(function StatsRows({ rows, total, sort, onOpen }) {
  const sortedRows = sortTeamRows(rows, sort.column, sort.isDescending);
  const currentRows = sortedRows.filter(({ rosterEntry }) => rosterEntry.removedAt === null);
  const formerRows = sortedRows.filter(({ rosterEntry }) => rosterEntry.removedAt !== null);
  const hasFormerShots = formerRows.some((row) => row.shots.attempted > 0);

  // Rows hold no state. Keyed by rank, a new order updates them instead of remounting them.
  const playerRows = [...currentRows, ...formerRows].map((row, rank) => (
    <Fragment key={rank}>
      {row === formerRows[0] ? (
        <SectionHeading marginTop="$4" marginBottom="$3">
          Former players
        </SectionHeading>
      ) : null}
      <StatsRow
        title={row.rosterEntry.displayName}
        detail={row.rosterEntry.jersey === null ? null : `#${row.rosterEntry.jersey}`}
        row={row}
        sortedColumn={sort.column}
        onOpen={onOpen}
      />
    </Fragment>
  ));

  return (
    <>
      <StatsRow
        title="Team"
        detail={hasFormerShots ? 'with former players' : null}
        row={total}
        sortedColumn={sort.column}
      />
      {playerRows.slice(0, PLAYERS_PER_SCREEN)}
      <Deferred>
        {playerRows.slice(PLAYERS_PER_SCREEN)}
        <YStack gap="$1" paddingTop="$2">
          <Note>
            Att counts every shot, free throws included. Done% is completed out of completed and
            missed assignments.
          </Note>
          <FewShotsNote tallies={rows.flatMap(({ fg, two, three }) => [fg, two, three])} />
        </YStack>
      </Deferred>
    </>
  );
});
