import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { textStyles } from '../../../theme/textStyles.js';

const MAX_UNBROKEN_LENGTH = 8;
const MAX_FONT_SCALE = 1.3;

const styles = StyleSheet.create({
  value: { fontSize: 14, lineHeight: 20, fontVariant: ['tabular-nums'] },
  detail: { fontSize: 11, lineHeight: 14 },
  left: { textAlign: 'left', paddingRight: 2 },
  right: { textAlign: 'right' },
});

/** Lets a long made/attempted wrap at its slash instead of inside a number. */
export function insertBreakPoint(text) {
  return text.length > MAX_UNBROKEN_LENGTH ? text.replace('/', '/\u200B') : text;
}

/** A `value` above an optional `detail`. Tables render hundreds, so it uses plain React Native. */
export const TableCell = memo(function TableCell({
  value,
  detail,
  flex,
  tone = 'default',
  textAlign = 'right',
  role,
}) {
  return (
    <View role={role} style={{ flex }}>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.value, textStyles.semibold, textStyles[tone], styles[textAlign]]}
      >
        {value}
      </Text>
      {detail ? (
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.detail, textStyles.regular, textStyles.secondary, styles[textAlign]]}
        >
          {insertBreakPoint(detail)}
        </Text>
      ) : null}
    </View>
  );
});
