import { memo } from 'react';
import { XStack } from 'tamagui';
import { BarLabel } from '../../../components/BarLabel.js';
import { Touchable } from '../../../components/Touchable.js';
import { colors } from '../../../theme/tokens.js';
import { STATS_COLUMNS } from './statsColumns.js';

/** `sort` is {column, isDescending}. Tapping the sorted column again reverses it. */
export const SortButton = memo(function SortButton({
  column: { key, heading, name },
  sort,
  onSort,
  ...styleProps
}) {
  const isSorted = sort.column === key;
  const direction = sort.isDescending ? 'descending' : 'ascending';
  const arrow = sort.isDescending ? '↓' : '↑';

  return (
    <Touchable
      label={isSorted ? `Sort by ${name}, now ${direction}` : `Sort by ${name}`}
      onPress={() =>
        onSort({ column: key, isDescending: isSorted ? !sort.isDescending : key !== 'name' })
      }
      justifyContent="center"
      {...styleProps}
    >
      <BarLabel color={isSorted ? colors.cyan : colors.textSecondary} fontSize={12}>
        {isSorted ? heading + arrow : heading}
      </BarLabel>
    </Touchable>
  );
});

export const StatsHeader = memo(function StatsHeader({ sort, onSort }) {
  return (
    <XStack
      paddingLeft="$3"
      backgroundColor="$navy"
      borderWidth={1}
      borderColor="$cardBorder"
      borderRadius="$control"
    >
      {STATS_COLUMNS.map((column) => (
        <SortButton
          key={column.key}
          column={column}
          sort={sort}
          onSort={onSort}
          flex={column.flex}
          // Yoga adds a minimum width to the flex share, which would misalign the columns.
          minWidth={0}
        />
      ))}
    </XStack>
  );
});
