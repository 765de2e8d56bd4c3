import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import SeriesPlot, { SERIES_PLOT_HEIGHT } from './SeriesPlot';
import { findMaxBy } from '../../domain/statistics';
import useFormatter from '../../hooks/useFormatter';
import { describeBucket, describeSeries } from '../../utils/chartAxes';
import { joinDetails } from '../../utils/text';
import AppText from '../common/AppText';
import SecondaryText from '../common/SecondaryText';

/**
 * A line or bar chart over time. `series` is `{ interval, buckets }`, and a bucket is
 * `{ from, to, value, text }`: `value` is in the shown `unit`, or null for a gap, and `text` is what
 * a touch reveals. `formatTick(value, digitCount)` labels the value axis, and `basis` says which
 * records count.
 */
export default function SeriesChart({ title, unit, basis, series, emptyMessage, ...plotProps }) {
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const [selectedStart, setSelectedStart] = useState(null);
  const points = series.buckets
    .map((bucket, index) => ({ ...bucket, index }))
    .filter(point => point.value !== null);
  const selectedPoint = points.find(point => point.from === selectedStart);

  if (points.length === 0) {
    return <SecondaryText>{emptyMessage}</SecondaryText>;
  }

  function selectNearestPoint(slotPosition) {
    setSelectedStart(findMaxBy(points, point => -Math.abs(point.index - slotPosition)).from);
  }

  return (
    <View style={styles.chart}>
      {selectedPoint ? (
        <AppText variant="labelMedium" color="primary" aria-live="polite">
          {`${describeBucket(selectedPoint, series.interval, formatter)}: ${selectedPoint.text}`}
        </AppText>
      ) : (
        <SecondaryText>{joinDetails(`${unit} by ${series.interval}`, basis)}</SecondaryText>
      )}
      <View
        accessible
        role="img"
        aria-label={describeSeries(title, series, formatter)}
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <SeriesPlot
            {...plotProps}
            width={width}
            series={series}
            selectedIndex={selectedPoint?.index ?? null}
            onTouchSlot={selectNearestPoint}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: -8, gap: 6 },
  plot: { height: SERIES_PLOT_HEIGHT },
});
