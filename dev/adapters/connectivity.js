import { isOnline, subscribeToDeviceState } from './deviceState';

export const connectivity = {
  subscribe(listener) {
    let wasOnline = isOnline();
    listener(wasOnline);
    return subscribeToDeviceState(() => {
      if (isOnline() !== wasOnline) {
        wasOnline = isOnline();
        listener(wasOnline);
      }
    });
  },
};
