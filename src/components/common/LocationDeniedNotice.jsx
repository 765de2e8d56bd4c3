import Notice from './Notice';
import useAdapters from '../../hooks/useAdapters';
import useFeedback from '../../hooks/useFeedback';

export default function LocationDeniedNotice() {
  const { geolocation } = useAdapters();
  const { runAction } = useFeedback();
  return (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      message="Location is off for Wattmile. Type where you are, or allow it in your phone’s settings."
      action={{ label: 'Open settings', onPress: () => runAction(geolocation.openSettings) }}
    />
  );
}
