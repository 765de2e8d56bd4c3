import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import FloatingCard from './FloatingCard';
import RecordRow from './RecordRow';
import SheetHeader from './SheetHeader';
import SheetList from './SheetList';
import TripMapLayout from './TripMapLayout';
import { listTripSites } from '../../domain/tripGeometry';
import useFormatter from '../../hooks/useFormatter';
import { describeTripLines } from '../../utils/mapText';
import { getTripTitle } from '../../utils/tripText';
import AppText from '../common/AppText';
import IconAction from '../common/IconAction';

export default function SingleTripMap({ trip }) {
  const navigation = useNavigation();
  const { formatWeekdayDate } = useFormatter();
  const records = useMemo(() => ({ trips: [trip] }), [trip]);

  return (
    <TripMapLayout
      records={records}
      controls={
        <FloatingCard>
          <IconAction icon="arrow-left" label="Back" onPress={navigation.goBack} />
          <AppText variant="titleMedium" role="heading" numberOfLines={1} style={styles.title}>
            {getTripTitle(trip)}
          </AppText>
        </FloatingCard>
      }
      sheetHeader={
        <SheetHeader
          title={formatWeekdayDate(trip.startAt)}
          subtitle={describeTripLines(listTripSites(trip).length > 0)}
        />
      }
    >
      <SheetList
        items={[trip, ...trip.stops]}
        renderItem={record => <RecordRow record={record} />}
      />
    </TripMapLayout>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingRight: 12 },
});
