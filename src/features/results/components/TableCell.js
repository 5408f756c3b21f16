import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { fontFamilies } from '../../../theme/fonts.js';
import { colors } from '../../../theme/tokens.js';

const MAX_UNBROKEN_DETAIL_LENGTH = 9;
const MAX_FONT_SCALE = 1.3;

const styles = StyleSheet.create({
  value: {
    fontFamily: fontFamilies.semibold,
    fontSize: 14,
    lineHeight: 20,
    fontVariant: ['tabular-nums'],
  },
  detail: {
    color: colors.textSecondary,
    fontFamily: fontFamilies.regular,
    fontSize: 11,
    lineHeight: 14,
  },
});

/** Lets a long made/attempted wrap at its slash instead of inside a number. */
function allowBreak(detail) {
  return detail.length > MAX_UNBROKEN_DETAIL_LENGTH ? detail.replace('/', '/\u200B') : detail;
}

/** A `value` above an optional `detail`. Tables render hundreds, so it uses plain React Native. */
export const TableCell = memo(function TableCell({
  value,
  detail,
  flex,
  color = colors.text,
  textAlign = 'right',
  role,
}) {
  return (
    <View role={role} style={{ flex }}>
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.value, { color, textAlign }]}>
        {value}
      </Text>
      {detail ? (
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.detail, { textAlign }]}>
          {allowBreak(detail)}
        </Text>
      ) : null}
    </View>
  );
});
