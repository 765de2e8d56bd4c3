import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // Otherwise NetInfo polls a Google address every 60 s on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasOnline = null;
      // NetInfo also emits when only a detail such as signal strength changes.
      return NetInfo.addEventListener(({ isConnected }) => {
        // `isConnected` is null while the state is unknown.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
