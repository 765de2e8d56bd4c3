import { millisecondsInMinute } from 'date-fns/constants';
import { Fragment } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../config/theme';
import { getTimesForDuration } from '../../domain/stopDrafts';
import useFormatter from '../../hooks/useFormatter';
import useIsNarrow from '../../hooks/useIsNarrow';
import AppChip from '../common/AppChip';
import DateTimeField from '../form/DateTimeField';
import FieldRow from '../form/FieldRow';

const DURATIONS_MS = [15, 20, 30, 45, 60, 120, 240, 480].map(
  minutes => minutes * millisecondsInMinute,
);

export default function StopTimeFields({ form: { stop, setValues } }) {
  const { formatDuration } = useFormatter();
  // Half of a narrow screen does not hold a date and a time.
  const Row = useIsNarrow() ? Fragment : FieldRow;

  return (
    <>
      <Row>
        <DateTimeField
          name="startAt"
          label="Started"
          onChange={startAt => setValues({ startAt, isStartAutomatic: false })}
        />
        <DateTimeField
          name="endAt"
          label="Ended"
          suggestedValue={stop.isStartAutomatic ? undefined : stop.startAt}
        />
      </Row>
      <ScrollView
        horizontal
        role="group"
        aria-label="Duration"
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <AppChip
          label="No end"
          isSelected={stop.endAt === null}
          onPress={() => setValues({ endAt: null })}
        />
        {DURATIONS_MS.map(durationMs => (
          <AppChip
            key={durationMs}
            label={formatDuration(durationMs)}
            isSelected={stop.endAt === stop.startAt + durationMs}
            onPress={() => setValues(getTimesForDuration(stop, durationMs, Date.now()))}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.screen, marginVertical: -6 },
  chips: { paddingHorizontal: SPACING.screen, gap: 8 },
});
