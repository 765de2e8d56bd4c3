import DetectionNotice from './DetectionNotice';
import NetworkField from './NetworkField';
import OperatorNotice from './OperatorNotice';
import StationNameField from './StationNameField';
import { HOME_NETWORK, OTHER_NETWORK } from '../../config/builtInNetworks';
import { getChangesOnLeaving } from '../../domain/stopSites';
import { listHomeLocations } from '../../domain/tariffs';
import useSavedLocations from '../../hooks/useSavedLocations';

export default function StopSiteFields({ form, detection }) {
  const [home] = listHomeLocations(useSavedLocations());
  const station = detection.result?.station;
  const { initialDraft } = form;
  const isDetectable = initialDraft.id === null || initialDraft.networkId === OTHER_NETWORK.id;

  function updateSavedLocation(networkId) {
    const { stop, savedLocation, setValues } = form;
    if (savedLocation && savedLocation.networkId !== networkId) {
      setValues(getChangesOnLeaving(stop, savedLocation));
    }
    if (home && networkId === HOME_NETWORK.id) {
      setValues({ savedLocationId: home.id });
    }
  }

  return (
    <>
      {isDetectable && <DetectionNotice form={form} detection={detection} />}
      <NetworkField onEdit={updateSavedLocation} />
      {station && <OperatorNotice form={form} station={station} />}
      <StationNameField form={form} />
    </>
  );
}
