import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import BarPlot from './BarPlot';
import LinePlot from './LinePlot';
import { FONT_FAMILIES } from '../../config/theme';
import useFormatter from '../../hooks/useFormatter';
import {
  AXIS_FONT_SIZE,
  createValueAxis,
  estimateLabelWidth,
  listTimeLabels,
} from '../../utils/chartAxes';
import SecondaryText from '../common/SecondaryText';

const PLOT_HEIGHT = 120;
const PLOT_TOP = 10;
const TIME_LABEL_WIDTH = 80;
const TICK_GAP = 8;

export const SERIES_PLOT_HEIGHT = PLOT_TOP + PLOT_HEIGHT + 24;

/**
 * The axes and marks of a SeriesChart. The library draws the value axis; the time labels are drawn
 * here, because it gives each label only the width of one bucket.
 */
export default function SeriesPlot({
  width,
  series,
  hasBars,
  formatTick,
  selectedIndex,
  onTouchSlot,
}) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const plotPageX = useRef(0);
  const values = series.buckets.map(bucket => bucket.value);
  const { ticks, step, digitCount } = createValueAxis(
    values.filter(value => value !== null),
    { shouldIncludeZero: hasBars },
  );
  // Values are passed in steps above the baseline, so the library rounds no tick of its own.
  const baseline = hasBars ? 0 : ticks[0];
  const formatStep = stepCount => formatTick(baseline + Number(stepCount) * step, digitCount);
  const tickWidth =
    Math.max(...ticks.map(tick => estimateLabelWidth(formatTick(tick, digitCount)))) + TICK_GAP;
  const plotWidth = width - tickWidth;
  const slotWidth = plotWidth / values.length;
  const negativeSectionCount = ticks.indexOf(baseline);
  const sectionCount = ticks.length - 1 - negativeSectionCount;
  const stepHeight = PLOT_HEIGHT / (ticks.length - 1);
  const Plot = hasBars ? BarPlot : LinePlot;

  const axisProps = {
    width: plotWidth,
    height: stepHeight * sectionCount,
    stepHeight,
    stepValue: 1,
    maxValue: sectionCount,
    noOfSections: sectionCount,
    noOfSectionsBelowXAxis: negativeSectionCount,
    showFractionalValues: false,
    formatYLabel: formatStep,
    yAxisLabelWidth: tickWidth,
    yAxisLabelContainerStyle: styles.tick,
    yAxisTextStyle: [styles.axisText, { color: colors.onSurfaceVariant }],
    yAxisExtraHeight: PLOT_TOP,
    yAxisThickness: 0,
    xAxisColor: colors.outlineVariant,
    rulesColor: colors.outlineVariant,
    rulesType: 'solid',
    rulesLength: plotWidth,
    xAxisLength: plotWidth,
    endSpacing: 0,
    allowFontScaling: false,
    disableScroll: true,
  };

  function moveTouch({ nativeEvent }) {
    onTouchSlot((nativeEvent.pageX - plotPageX.current) / slotWidth - 0.5);
  }

  // During a move, Android measures `locationX` from whichever view is under the finger.
  function startTouch({ nativeEvent }) {
    plotPageX.current = nativeEvent.pageX - nativeEvent.locationX;
    moveTouch({ nativeEvent });
  }

  const cursorStyle = {
    left: tickWidth + (selectedIndex + 0.5) * slotWidth - 0.5,
    backgroundColor: colors.outline,
  };

  return (
    <>
      {selectedIndex !== null && <View style={[styles.cursor, cursorStyle]} />}
      <Plot
        values={values.map(value => (value === null ? null : (value - baseline) / step))}
        slotWidth={slotWidth}
        color={hasBars ? colors.charge : colors.chartSeries[0]}
        selectedIndex={selectedIndex}
        axisProps={axisProps}
      />
      {listTimeLabels(series, plotWidth, formatter).map(({ text, centerX }) => (
        <SecondaryText
          key={centerX}
          allowFontScaling={false}
          style={[styles.axisText, styles.timeLabel, { left: tickWidth + centerX }]}
        >
          {text}
        </SecondaryText>
      ))}
      <View
        style={[StyleSheet.absoluteFill, { left: tickWidth }]}
        onStartShouldSetResponder={() => true}
        onResponderGrant={startTouch}
        onResponderMove={moveTouch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  axisText: { fontFamily: FONT_FAMILIES.medium, fontSize: AXIS_FONT_SIZE },
  tick: { justifyContent: 'flex-start' },
  timeLabel: {
    position: 'absolute',
    bottom: 0,
    width: TIME_LABEL_WIDTH,
    marginLeft: -TIME_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
  cursor: { position: 'absolute', top: PLOT_TOP, width: 1, height: PLOT_HEIGHT },
});
