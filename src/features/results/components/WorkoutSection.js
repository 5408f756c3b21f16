import { getDay } from 'arcbook-functions/domain/days.js';
import Funnel from 'lucide-react-native/icons/funnel';
import X from 'lucide-react-native/icons/x';
import { FewShotsNote } from '../../../components/FewShotsNote.js';
import { ListRow } from '../../../components/ListRow.js';
import { Note } from '../../../components/Note.js';
import { PercentFigure } from '../../../components/PercentFigure.js';
import { Section } from '../../../components/Section.js';
import { formatDay } from '../../../lib/formatDates.js';
import { joinDetails } from '../../../lib/formatText.js';
import { useLibrary } from '../../library/services.js';

function describeLastCompletion({ lastCompletedAt }) {
  return lastCompletedAt === null
    ? 'Not completed'
    : `Last completed ${formatDay(getDay(lastCompletedAt))}`;
}

/** `onSelect` receives a row's sourceId, or undefined when the selected row is tapped again. */
export function WorkoutSection({ rows, selectedSourceId, onSelect }) {
  const { getItemName } = useLibrary();

  return (
    <Section title="By workout">
      <Note>
        {rows.length > 0
          ? 'Average of all shots, free throws included. Tap one to filter.'
          : 'No workouts in this time frame.'}
      </Note>
      {rows.map((row) => {
        const isSelected = row.sourceId === selectedSourceId;
        return (
          <ListRow
            key={row.sourceId}
            title={getItemName(row.sourceId)}
            subtitle={joinDetails(isSelected && 'Filter on', describeLastCompletion(row))}
            right={<PercentFigure tally={row} />}
            actionIcon={isSelected ? X : Funnel}
            isHighlighted={isSelected}
            onPress={() => onSelect(isSelected ? undefined : row.sourceId)}
          />
        );
      })}
      <FewShotsNote tallies={rows} />
    </Section>
  );
}
