import type { Trend } from '@treatment-log/domain';
import { useWindowDimensions, View } from 'react-native';
import Svg, { G, Path, Polyline, Text } from 'react-native-svg';

import { showNumber } from '@/i18n/format';
import { usePalette } from '@/theme/palette';
import { SIZE, SPACE, TYPE } from '@/theme/tokens';

import { linearScale, valueTicks } from './chart-scale';
import { lineLook } from './line-look';
import { describeTrend, showAxisDate } from './trend-words';

const HEIGHT = 200;
/** The page's padding and the card's, on both sides. */
const MARGINS = 4 * SIZE.gutter;
const WIDTH_FOR_THREE_DATES = 280;
const DIGIT_WIDTH = 8;
/** With more points than this, dots would hide the line. */
const MOST_DOTS = 45;

/** A circle of radius 3.5, as two arcs. One path then draws all of a line's dots. */
const dotAt = (spot: number[]) => `M${spot}m-3.5 0a3.5 3.5 0 1 0 7 0a3.5 3.5 0 1 0 -7 0`;

interface TrendChartProps {
  trend: Trend;
  name: string;
}

export function TrendChart({ trend, name }: TrendChartProps) {
  const palette = usePalette();
  // Worked out, since measuring it would draw the chart twice.
  const width = Math.min(useWindowDimensions().width, SIZE.column) - MARGINS;
  const { from, to, lines } = trend;

  const ticks = valueTicks(trend);
  const left = Math.max(...ticks.map((tick) => showNumber(tick).length)) * DIGIT_WIDTH + SPACE.sm;
  const right = width - SPACE.xs;
  const x = linearScale([from, to], [left, right]);
  const y = linearScale([Math.min(...ticks), Math.max(...ticks)], [HEIGHT - SPACE.xxl, SPACE.sm]);
  const dates = { start: from, middle: (from + to) / 2, end: to - 1 };
  const anchors = (['start', 'middle', 'end'] as const).filter(
    (at) => at !== 'middle' || width >= WIDTH_FOR_THREE_DATES,
  );
  const { fontFamily, fontSize } = TYPE.small;
  const lettering = { fontFamily, fontSize, fill: palette.tones.neutral.ink };

  return (
    <View accessible role="img" aria-label={describeTrend(trend, name)}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${width} ${HEIGHT}`}>
        <Path
          d={ticks.map((tick) => `M${left} ${y(tick)}H${right}`).join('')}
          stroke={palette.line}
        />
        {ticks.map((tick) => (
          <Text
            key={tick}
            {...lettering}
            x={left - SPACE.sm}
            y={y(tick) + SPACE.xs}
            textAnchor="end"
          >
            {showNumber(tick)}
          </Text>
        ))}
        {anchors.map((at) => (
          <Text key={at} {...lettering} x={x(dates[at])} y={HEIGHT - SPACE.sm} textAnchor={at}>
            {showAxisDate(dates[at])}
          </Text>
        ))}
        {lines.map((line) => {
          const look = lineLook(line, palette);
          const spots = line.points.map(({ time, value }) => [x(time), y(value)]);
          return (
            <G key={line.name}>
              <Polyline {...look} points={spots.join(' ')} fill="none" strokeLinejoin="round" />
              {spots.length <= MOST_DOTS && (
                <Path d={spots.map(dotAt).join('')} fill={look.stroke} />
              )}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
