import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';

import { fontFamilies, MAX_CHROME_FONT_SCALE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';
import { getAxisTicks } from '../../utils/scales';
import { ScrubArea } from '../common/ScrubArea';

const HEIGHT = 168;
const PLOT_TOP = 8;
const PLOT_BOTTOM = HEIGHT - 24;
const RIGHT_MARGIN = 6;
const LABEL_FONT_SIZE = 11;
const LABEL_CHARACTER_WIDTH = 7.5;
const TARGET_LABEL_HEIGHT = 18;

interface RangePoint {
  label: string;
  low: number;
  median: number;
  high: number;
}

interface RangeChartProps {
  /** At least two, evenly spaced. */
  points: RangePoint[];
  target?: { value: number; label: string };
  formatValue: (value: number) => string;
  selectedIndex: number;
  onSelectIndex: (index: number) => void;
  /** The chart's name and the selected point's values, for screen readers. */
  label: string;
  valueText: string;
}

/** A median line inside a low-to-high band. Touching the plot selects the nearest point. */
export function RangeChart({
  points,
  target,
  formatValue,
  selectedIndex,
  onSelectIndex,
  label,
  valueText,
}: RangeChartProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  // SVG text ignores the system's font scale.
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_CHROME_FONT_SCALE);

  const lastIndex = points.length - 1;
  const maximum = Math.max(1, target?.value ?? 0, ...points.map((point) => point.high));
  const ticks = getAxisTicks(maximum).map((value) => ({ value, text: formatValue(value) }));
  const plotLeft =
    Math.max(...ticks.map(({ text }) => text.length)) * LABEL_CHARACTER_WIDTH * labelScale + 10;
  const plotRight = width - RIGHT_MARGIN;

  const getX = (index: number) => plotLeft + (index / lastIndex) * (plotRight - plotLeft);
  const getY = (value: number) => PLOT_BOTTOM - (value / maximum) * (PLOT_BOTTOM - PLOT_TOP);
  const getCoordinates = (series: 'low' | 'median' | 'high') =>
    points.map((point, index) => `${getX(index)},${getY(point[series])}`);
  const getRuleProps = (y: number) => ({ x1: plotLeft, x2: plotRight, y1: y, y2: y });
  const getLabelAnchor = (index: number) =>
    (index === 0 && 'start') || (index === lastIndex && 'end') || 'middle';

  const labelProps = {
    fontFamily: fontFamilies.medium,
    fontSize: LABEL_FONT_SIZE * labelScale,
    fill: palette.secondaryText,
  };
  // The target's label goes at the end where the median line is farther from it.
  const getTargetDistance = (index: number) =>
    Math.abs((points[index]?.median ?? 0) - (target?.value ?? 0));
  const isTargetNearStart = getTargetDistance(0) < getTargetDistance(lastIndex);
  // The label goes under the line where the top edge or a grid line would cut through it.
  const isTargetLabelBelow = (targetY: number) =>
    [PLOT_TOP, ...ticks.map(({ value }) => getY(value))].some(
      (y) => y <= targetY && targetY - y < TARGET_LABEL_HEIGHT,
    ) && PLOT_BOTTOM - targetY >= TARGET_LABEL_HEIGHT;
  const selectedX = getX(selectedIndex);

  return (
    <View style={styles.chart} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg aria-hidden width={width} height={HEIGHT}>
          {ticks.map(({ value, text }) => (
            <G key={value}>
              <Line {...getRuleProps(getY(value))} stroke={palette.border} />
              <SvgText {...labelProps} x={0} y={getY(value) + 4}>
                {text}
              </SvgText>
            </G>
          ))}
          {[...new Set([0, Math.floor(lastIndex / 2), lastIndex])].map((index) => (
            <SvgText
              {...labelProps}
              key={index}
              x={getX(index)}
              y={HEIGHT - 5}
              textAnchor={getLabelAnchor(index)}
            >
              {points[index]?.label}
            </SvgText>
          ))}
          <Polygon
            points={[...getCoordinates('high'), ...getCoordinates('low').reverse()].join(' ')}
            fill={palette.accent}
            fillOpacity={0.17}
          />
          {target && (
            <G>
              <Line
                {...getRuleProps(getY(target.value))}
                stroke={palette.success}
                strokeWidth={1.5}
                strokeDasharray="4 4"
              />
              <SvgText
                {...labelProps}
                fill={palette.success}
                x={isTargetNearStart ? plotRight : plotLeft + 4}
                textAnchor={isTargetNearStart ? 'end' : 'start'}
                y={getY(target.value) + (isTargetLabelBelow(getY(target.value)) ? 15 : -6)}
              >
                {target.label}
              </SvgText>
            </G>
          )}
          <Polyline
            points={getCoordinates('median').join(' ')}
            fill="none"
            stroke={palette.accent}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {selectedIndex < lastIndex && (
            <Line
              x1={selectedX}
              x2={selectedX}
              y1={PLOT_TOP}
              y2={PLOT_BOTTOM}
              stroke={palette.secondaryText}
            />
          )}
          <Circle
            cx={selectedX}
            cy={getY(points[selectedIndex]?.median ?? 0)}
            r={4.5}
            fill={palette.accent}
          />
        </Svg>
      )}
      <ScrubArea
        label={label}
        valueText={valueText}
        index={selectedIndex}
        maxIndex={lastIndex}
        onIndexChange={onSelectIndex}
        style={[styles.plot, { left: plotLeft }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  plot: { position: 'absolute', top: 0, right: RIGHT_MARGIN, bottom: 0 },
});
