import { skipToken } from '@reduxjs/toolkit/query';

import DefaultVehicleGate from '../../components/charging/DefaultVehicleGate';
import HomeChargeForm from '../../components/charging/HomeChargeForm';
import RecordLoader from '../../components/layout/RecordLoader';
import { createHomeChargeDraft } from '../../domain/stopDrafts';
import useSavedLocations from '../../hooks/useSavedLocations';
import useSettings from '../../hooks/useSettings';
import useVehicles from '../../hooks/useVehicles';
import { useGetLatestReadingsQuery } from '../../store/vehicleEndpoints';

const TITLE = 'Home charge';

export default function HomeChargeScreen() {
  const { currency } = useSettings();
  const savedLocations = useSavedLocations();
  const vehicleId = useVehicles().defaultVehicle?.id;
  const query = useGetLatestReadingsQuery(vehicleId ? { vehicleId } : skipToken);

  function renderForm(readings) {
    const context = { vehicleId, currency, readings, savedLocations, now: Date.now() };
    return <HomeChargeForm title={TITLE} draft={createHomeChargeDraft(context)} />;
  }

  return (
    <DefaultVehicleGate title={TITLE}>
      {() => (
        <RecordLoader title={TITLE} query={query}>
          {renderForm}
        </RecordLoader>
      )}
    </DefaultVehicleGate>
  );
}
