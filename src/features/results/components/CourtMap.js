import { getPercent } from 'arcbook-functions/domain/shooting.js';
import { scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import { Circle, G, Path, Svg, Text } from 'react-native-svg';
import { XStack, YStack } from 'tamagui';
import { Note } from '../../../components/Note.js';
import { formatMarkedPercent } from '../../../lib/formatText.js';
import { fontFamilies } from '../../../theme/fonts.js';
import { colors } from '../../../theme/tokens.js';

const WIDTH = 500;
const HEIGHT = 340;

// The rim is at (250, 52), and the arc's radius is 215. The corners are widened to fit a label.
const ZONE_SHAPES = {
  paint: { path: 'M182,0H318V168H182Z', labelPositions: [[250, 125]] },
  freethrow: { path: 'M182,168A68,68 0 0 0 318,168Z', labelPositions: [[250, 205]] },
  midrange: {
    path: 'M64,0V160A215,215 0 0 0 436,160V0H318V168A68,68 0 0 1 182,168V0Z',
    labelPositions: [
      [123, 125],
      [377, 125],
    ],
  },
  corner3: {
    path: 'M0,0H64V160H0ZM436,0H500V160H436Z',
    labelPositions: [
      [32, 70],
      [468, 70],
    ],
  },
  wing3: {
    path: 'M0,160H64A215,215 0 0 0 166,250L128,340H0ZM500,160H436A215,215 0 0 1 334,250L372,340H500Z',
    labelPositions: [
      [68, 275],
      [432, 275],
    ],
  },
  top3: { path: 'M166,250A215,215 0 0 0 334,250L372,340H128Z', labelPositions: [[250, 311]] },
};

const LEGEND_PERCENTS = [20, 35, 50, 65, 80];

// White text keeps a contrast of 4.5 up to the highest opacity.
const getShadeOpacity = scaleLinear(
  [LEGEND_PERCENTS[0], LEGEND_PERCENTS.at(-1)],
  [0.05, 0.47],
).clamp(true);

function ZoneShape({ shape, tally }) {
  const percent = getPercent(tally.made, tally.attempted);
  const label = formatMarkedPercent(tally);
  return (
    <G>
      <Path
        d={shape.path}
        fill={colors.cyan}
        fillOpacity={percent === null ? 0 : getShadeOpacity(percent)}
        stroke={colors.cyanBorder}
        strokeWidth={1.5}
      />
      {shape.labelPositions.map(([x, y]) => (
        <Text
          key={x}
          x={x}
          y={y}
          textAnchor="middle"
          fill={percent === null ? colors.textSecondary : colors.text}
          fontFamily={fontFamilies.semibold}
          fontSize={label.length > 5 ? 18 : 21}
        >
          {label}
        </Text>
      ))}
    </G>
  );
}

/** A half court, with each zone shaded by its percentage. */
export function CourtMap({ zones }) {
  return (
    <YStack gap="$2">
      <View
        accessible
        role="img"
        aria-label="Half court shaded by percentage. The table below has the same figures."
        style={{ aspectRatio: WIDTH / HEIGHT }}
      >
        <Svg width="100%" height="100%" viewBox={`-1 -1 ${WIDTH + 2} ${HEIGHT + 2}`}>
          {Object.entries(ZONE_SHAPES).map(([zone, shape]) => (
            <ZoneShape key={zone} shape={shape} tally={zones[zone]} />
          ))}
          <Path
            d="M222,36H278M250,36V41"
            stroke={colors.text}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Circle cx={250} cy={52} r={11} fill="none" stroke={colors.text} strokeWidth={2.5} />
        </Svg>
      </View>
      <XStack aria-hidden alignItems="center" justifyContent="center" gap="$2">
        <Note>{LEGEND_PERCENTS[0]}%</Note>
        <XStack borderWidth={1} borderColor="$cardBorder">
          {LEGEND_PERCENTS.map((percent) => (
            <YStack
              key={percent}
              width={20}
              height={8}
              backgroundColor="$cyan"
              opacity={getShadeOpacity(percent)}
            />
          ))}
        </XStack>
        <Note>{LEGEND_PERCENTS.at(-1)}%</Note>
      </XStack>
    </YStack>
  );
}
