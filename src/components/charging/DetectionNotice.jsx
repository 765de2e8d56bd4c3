import { SAME_SITE_RADIUS_KM } from '../../domain/geography';
import useFormatter from '../../hooks/useFormatter';
import { getErrorMessage } from '../../utils/errorMessages';
import { describeFastestConnector, formatStationDistance } from '../../utils/stationText';
import { describeTariff } from '../../utils/tariffText';
import { joinDetails } from '../../utils/text';
import Notice from '../common/Notice';

const MANUAL_ENTRY_MESSAGE = 'Choose the network.';

function describeResult({ station, error, isDetected }, formatter) {
  if (error?.code === 'outside_region') {
    return {
      icon: 'map-marker-question-outline',
      title: 'Outside the covered area',
      message: MANUAL_ENTRY_MESSAGE,
    };
  }
  if (error) {
    return {
      tone: 'warning',
      icon: 'cloud-off-outline',
      title: error.code === 'rate_limited' ? 'Too many tries' : 'Needs connection',
      message: 'You can still save.',
      actionLabel: 'Retry',
    };
  }
  if (!station) {
    return {
      icon: 'map-marker-question-outline',
      title: `No station within ${formatStationDistance(SAME_SITE_RADIUS_KM, formatter)}`,
      message: MANUAL_ENTRY_MESSAGE,
    };
  }
  return {
    tone: 'success',
    title: isDetected ? 'Station detected' : 'Station selected',
    message: joinDetails(
      isDetected && `${formatStationDistance(station.distanceKm, formatter)} away`,
      describeFastestConnector(station, formatter),
    ),
  };
}

function describeDetection({ stop, savedLocation, tariff }, detection, formatter) {
  if (detection.isSearching) {
    return { icon: 'radar', title: 'Finding the station…', message: 'No need to wait.' };
  }
  if (savedLocation) {
    return {
      tone: 'success',
      title: `At ${savedLocation.name}`,
      // A stored stop can have an earlier price than the location has now.
      message: tariff && stop.id === null ? describeTariff(tariff, formatter) : 'Saved location',
    };
  }
  if (detection.result) {
    return describeResult(detection.result, formatter);
  }
  if (detection.positionError) {
    const message = getErrorMessage(detection.positionError);
    return { tone: 'warning', icon: 'crosshairs-question', message, actionLabel: 'Retry' };
  }
  return {
    icon: 'radar',
    title: 'At a public charger?',
    message: detection.isDenied ? 'Detect needs location.' : 'Look up its network.',
  };
}

/** Says what `detection`, from useStationDetection, has found, and offers Detect. */
export default function DetectionNotice({ form, detection }) {
  const formatter = useFormatter();
  const { actionLabel = 'Detect', ...noticeProps } = describeDetection(form, detection, formatter);
  const action = { label: actionLabel, onPress: detection.detectSite };
  return <Notice {...noticeProps} action={detection.isSearching ? undefined : action} />;
}
