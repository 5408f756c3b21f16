import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PlainTouchable } from '../../../components/PlainTouchable.js';
import { fontFamilies } from '../../../theme/fonts.js';
import { colors, glows, radii, space } from '../../../theme/tokens.js';
import { STATS_COLUMNS } from './statsColumns.js';
import { TableCell } from './TableCell.js';

// A change of frame or sort renders every row, so a row uses plain React Native.
const styles = StyleSheet.create({
  card: {
    gap: space[1],
    marginBottom: space[2],
    paddingVertical: 10,
    paddingLeft: space[3],
    backgroundColor: colors.cardFill,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.control,
  },
  teamCard: {
    backgroundColor: colors.cyanFill,
    borderColor: colors.cyanBorder,
    boxShadow: glows.soft,
  },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: space[2], paddingRight: space[3] },
  title: {
    flexShrink: 1,
    color: colors.text,
    fontFamily: fontFamilies.semibold,
    fontSize: 14,
    lineHeight: 20,
    textAlign: 'left',
  },
  detail: {
    color: colors.textSecondary,
    fontFamily: fontFamilies.regular,
    fontSize: 12,
    lineHeight: 16,
  },
  cells: { flexDirection: 'row' },
});

/** A name above its five figures, so that every column fits a phone. `onOpen` receives `row`. */
export const StatsRow = memo(function StatsRow({ title, detail, row, sortedColumn, onOpen }) {
  const content = (
    <>
      <View style={styles.heading}>
        <Text style={styles.title}>{title}</Text>
        {detail ? <Text style={styles.detail}>{detail}</Text> : null}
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
  if (!onOpen) return <View style={[styles.card, styles.teamCard]}>{content}</View>;

  const spokenFigures = STATS_COLUMNS.map(
    ({ key, name, describe }) => `${name} ${describe(row[key])}`,
  );
  return (
    <PlainTouchable
      label={[title, ...spokenFigures].join('; ')}
      onPress={() => onOpen(row)}
      style={styles.card}
    >
      {content}
    </PlainTouchable>
  );
});
