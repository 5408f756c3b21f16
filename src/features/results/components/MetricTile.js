import { formatPercent, isSmallSample } from 'arcbook-functions/domain/shooting.js';
import { StyleSheet, Text, View } from 'react-native';
import { PlainTouchable } from '../../../components/PlainTouchable.js';
import { describeTally, formatTally, joinDetails } from '../../../lib/formatText.js';
import { textStyles } from '../../../theme/textStyles.js';
import { radii, space } from '../../../theme/tokens.js';
import { cardStyles } from './cardStyles.js';

const styles = StyleSheet.create({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    gap: space[0.5],
    paddingVertical: space[3],
    paddingHorizontal: 14,
    borderRadius: radii.card,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space[2],
  },
  detail: { fontSize: 12, lineHeight: 16, fontVariant: ['tabular-nums'] },
  label: { letterSpacing: 0.6 },
  percent: { fontSize: 28, lineHeight: 32, letterSpacing: -0.8, fontVariant: ['tabular-nums'] },
});

function describeChange(difference) {
  const points = Math.abs(difference).toFixed(1);
  if (difference > 0)
    return { text: `↑ ${points}`, tone: 'success', spokenText: `up ${points} points` };
  if (difference < 0)
    return { text: `↓ ${points}`, tone: 'danger', spokenText: `down ${points} points` };
  return { text: '± 0.0', tone: 'secondary', spokenText: 'no change' };
}

/** One headline percentage. `difference` is its change in points, or null. */
export function MetricTile({ label, tally, difference, isSelected, onPress }) {
  const change = difference === null ? null : describeChange(difference);
  const labelTone = isSelected ? textStyles.accent : textStyles.secondary;
  const percentTone = isSelected ? textStyles.accent : textStyles.default;

  return (
    <PlainTouchable
      role="radio"
      aria-checked={isSelected}
      label={[label, describeTally(tally), change?.spokenText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[cardStyles.base, isSelected && cardStyles.highlighted, styles.tile]}
    >
      <View style={styles.heading}>
        <Text style={[styles.detail, styles.label, textStyles.bold, labelTone]}>{label}</Text>
        {change ? (
          <Text style={[styles.detail, textStyles.semibold, textStyles[change.tone]]}>
            {change.text}
          </Text>
        ) : null}
      </View>
      <Text style={[styles.percent, textStyles.bold, percentTone]}>
        {formatPercent(tally.made, tally.attempted)}
      </Text>
      <Text style={[styles.detail, textStyles.regular, textStyles.secondary]}>
        {joinDetails(formatTally(tally), isSmallSample(tally) && 'few shots')}
      </Text>
    </PlainTouchable>
  );
}
