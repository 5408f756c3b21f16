import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PlainTouchable } from '../../../components/PlainTouchable.js';
import { textStyles } from '../../../theme/textStyles.js';
import { radii, space } from '../../../theme/tokens.js';
import { cardStyles } from './cardStyles.js';
import { STATS_COLUMNS } from './statsColumns.js';
import { TableCell } from './TableCell.js';

const styles = StyleSheet.create({
  card: {
    gap: space[1],
    marginBottom: space[2],
    paddingVertical: 10,
    paddingLeft: space[3],
    borderRadius: radii.control,
  },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: space[2], paddingRight: space[3] },
  title: { flexShrink: 1, fontSize: 14, lineHeight: 20, textAlign: 'left' },
  detail: { fontSize: 12, lineHeight: 16 },
  cells: { flexDirection: 'row' },
});

/** A name above its five figures, so that every column fits a phone. `onOpen` receives `row`. */
export const StatsRow = memo(function StatsRow({ title, detail, row, sortedColumn, onOpen }) {
  const content = (
    <>
      <View style={styles.heading}>
        <Text style={[styles.title, textStyles.semibold, textStyles.default]}>{title}</Text>
        {detail ? (
          <Text style={[styles.detail, textStyles.regular, textStyles.secondary]}>{detail}</Text>
        ) : null}
      </View>
      <View style={styles.cells}>
        {STATS_COLUMNS.map(({ key, flex, getCell }) => (
          <TableCell
            key={key}
            flex={flex}
            textAlign="left"
            tone={key === sortedColumn ? 'accent' : 'default'}
            {...getCell(row[key])}
          />
        ))}
      </View>
    </>
  );
  const cardStyle = [cardStyles.base, styles.card];
  if (!onOpen) return <View style={[cardStyle, cardStyles.highlighted]}>{content}</View>;

  const spokenFigures = STATS_COLUMNS.map(
    ({ key, name, describe }) => `${name} ${describe(row[key])}`,
  );
  return (
    <PlainTouchable
      label={[title, ...spokenFigures].join('; ')}
      onPress={() => onOpen(row)}
      style={cardStyle}
    >
      {content}
    </PlainTouchable>
  );
});
