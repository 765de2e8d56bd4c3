import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/theme';
import { calculateStopMetrics } from '../../domain/stopMetrics';
import useBottomClearance from '../../hooks/useBottomClearance';
import useFormatter from '../../hooks/useFormatter';
import { describeStopCost, describeStopEnergy } from '../../utils/stopText';
import { joinDetails } from '../../utils/text';
import BatteryBar from '../common/BatteryBar';
import TimelineItem from '../common/TimelineItem';

/** A trip's start, stops and end, as a list that scrolls with its `header` and `footer`. */
export default function TripTimeline({ trip, header, footer, ...listProps }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const paddingBottom = useBottomClearance();
  const isCompleted = trip.status === 'completed';

  function describeMoment(instant, odometer) {
    return joinDetails(
      formatter.formatTimeNear(instant, trip.startAt),
      formatter.formatOdometer(odometer),
    );
  }

  function renderStop({ item: stop, index }) {
    const { durationMs, pricePerKwh } = calculateStopMetrics(stop);
    return (
      <View style={styles.inset}>
        <TimelineItem
          icon="lightning-bolt"
          tone="success"
          title={stop.stationName ?? stop.networkName}
          subtitle={joinDetails(
            describeStopEnergy(stop, formatter),
            durationMs && formatter.formatDuration(durationMs),
            pricePerKwh && `${formatter.formatRate(pricePerKwh, stop.currency)}/kWh`,
          )}
          value={describeStopCost(stop, formatter)}
          detail={formatter.formatTime(stop.startAt)}
          isLast={!isCompleted && index === trip.stops.length - 1}
          onPress={() => navigation.navigate('StopEdit', { stopId: stop.id })}
        >
          <BatteryBar startPct={stop.startPct} endPct={stop.endPct} />
        </TimelineItem>
      </View>
    );
  }

  return (
    <FlashList
      data={trip.stops}
      keyExtractor={stop => stop.id}
      renderItem={renderStop}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.inset}>
            <TimelineItem
              icon="flag-outline"
              title={trip.startAddress ?? 'Start'}
              subtitle={describeMoment(trip.startAt, trip.startOdometer)}
              value={`${trip.startBatteryPct}%`}
              isLast={!isCompleted && trip.stops.length === 0}
            />
          </View>
        </>
      }
      ListFooterComponent={
        <View style={[styles.inset, styles.footer, { paddingBottom }]}>
          {isCompleted && (
            <TimelineItem
              icon="flag-checkered"
              title={trip.endAddress ?? 'End'}
              subtitle={describeMoment(trip.endAt, trip.endOdometer)}
              value={`${trip.endBatteryPct}%`}
              isLast
            />
          )}
          {footer}
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.screen },
  footer: { gap: 4 },
});
