import SheetMessage from './SheetMessage';
import AppButton from '../common/AppButton';
import LocationDeniedNotice from '../common/LocationDeniedNotice';
import Skeleton from '../common/Skeleton';

/** Says why `position`, from useStartLocation, has no location yet, and offers `searchAction`. */
export default function PositionStatus({ position, searchAction }) {
  if (position.isDenied) {
    return (
      <SheetMessage icon="crosshairs-question" title="Where are you?" action={searchAction}>
        <LocationDeniedNotice />
      </SheetMessage>
    );
  }
  if (position.error) {
    return (
      <SheetMessage
        icon="crosshairs-question"
        tone="warning"
        title="Couldn’t find your position"
        action={searchAction}
      >
        <AppButton label="Retry" icon="refresh" tone="info" onPress={position.locateDevice} />
      </SheetMessage>
    );
  }
  return <Skeleton rowCount={3} isInset />;
}
