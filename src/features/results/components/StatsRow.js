import { memo } from 'react';
import { XStack } from 'tamagui';
import { Card } from '../../../components/Card.js';
import { Note } from '../../../components/Note.js';
import { Body } from '../../../components/Text.js';
import { STATS_COLUMNS } from './statsColumns.js';
import { TableCell } from './TableCell.js';

/** A name above its five figures, so that every column fits a phone. `onOpen` receives `row`. */
export const StatsRow = memo(function StatsRow({ title, detail, row, sortedColumn, onOpen }) {
  const spokenFigures = STATS_COLUMNS.map(
    ({ key, name, describe }) => `${name} ${describe(row[key])}`,
  );

  return (
    <Card
      label={[title, ...spokenFigures].join('; ')}
      onPress={onOpen && (() => onOpen(row))}
      isHighlighted={!onOpen}
      gap="$1"
      marginBottom="$2"
      paddingVertical={10}
      paddingLeft="$3"
      paddingRight={0}
      backgroundColor={onOpen ? '$cardFill' : '$cyanFill'}
      borderRadius="$control"
    >
      <XStack alignItems="baseline" gap="$2" paddingRight="$3">
        <Body isProportional weight="semibold" flexShrink={1}>
          {title}
        </Body>
        {detail ? <Note>{detail}</Note> : null}
      </XStack>
      <XStack>
        {STATS_COLUMNS.map(({ key, flex, getCell }) => (
          <TableCell
            key={key}
            flex={flex}
            textAlign="left"
            tone={key === sortedColumn ? 'accent' : 'default'}
            {...getCell(row[key])}
          />
        ))}
      </XStack>
    </Card>
  );
});
