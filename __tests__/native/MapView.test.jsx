import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, Text } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { darkTheme } from '../../src/config/theme';
import MapView from '../../src/native/MapView';

const mockCommands = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  getCamera: async () => ({ center: { latitude: 44, longitude: -123 }, zoom: 11.2 }),
  redraw: jest.fn(),
};

jest.mock('../../src/config/environment', () => ({ hasMapsKey: true }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function createNativeView(testID) {
    return function NativeView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCommands);
      return <View testID={testID} {...props} />;
    };
  }
  return {
    __esModule: true,
    default: createNativeView('map'),
    Marker: createNativeView('marker'),
    Polyline: createNativeView('line'),
    PROVIDER_GOOGLE: 'google',
  };
});

const CAMERA = { lat: 45.5, lng: -122.7, zoom: 10 };
const NATIVE_CAMERA = {
  center: { latitude: 45.5, longitude: -122.7 },
  zoom: 10,
  heading: 0,
  pitch: 0,
};
const MARKER = { key: 'pin', lat: 45, lng: -122, anchorY: 1, content: <Text>50 kW</Text> };

function createMap({ animationScale = 1, ...props } = {}) {
  return (
    <ThemeProvider theme={{ ...darkTheme, animation: { scale: animationScale } }}>
      <MapView
        camera={CAMERA}
        padding={{ top: 100, bottom: 24 }}
        markers={[]}
        lines={[]}
        isInteractive
        isVisible
        onCameraChange={jest.fn()}
        {...props}
      />
    </ThemeProvider>
  );
}

/** The line runs along the equator, where a degree is 111.195 km. */
function renderDashedLine(lengthDegrees) {
  const points = [0, lengthDegrees].map(lng => ({ lat: 0, lng }));
  render(createMap({ lines: [{ key: 'leg', points, isDashed: true }] }));
}

async function finishCameraMove() {
  await act(async () => fireEvent(screen.getByTestId('map'), 'regionChangeComplete'));
}

function reportReady() {
  fireEvent(screen.getByTestId('map'), 'mapReady');
}

function getProps(testID) {
  return screen.getByTestId(testID).props;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test('a build without a key has no map component', () => {
  jest.replaceProperty(jest.requireMock('../../src/config/environment'), 'hasMapsKey', false);

  jest.isolateModules(() => {
    expect(require('../../src/native/MapView').default).toBeNull();
  });
});

test('Google Maps opens at the camera', () => {
  render(createMap());

  expect(getProps('map')).toMatchObject({ provider: 'google', initialCamera: NATIVE_CAMERA });
});

test('the dark theme colours the water', () => {
  render(createMap());

  expect(getProps('map').customMapStyle).toContainEqual({
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ color: '#0A2350' }],
  });
});

describe('the camera', () => {
  test('is not moved before the map is ready', () => {
    render(createMap());

    expect(mockCommands.animateCamera).not.toHaveBeenCalled();
  });

  test('goes to the latest request once the map is ready', () => {
    render(createMap({ camera: { lat: 0, lng: 0, zoom: 2 } }));
    screen.rerender(createMap());
    reportReady();

    expect(mockCommands.animateCamera.mock.calls).toEqual([[NATIVE_CAMERA, { duration: 350 }]]);
  });

  test('stays where a gesture left it when only the markers change', () => {
    render(createMap());
    reportReady();
    screen.rerender(createMap({ markers: [MARKER] }));

    expect(mockCommands.animateCamera).toHaveBeenCalledTimes(1);
  });

  test('jumps when motion is reduced', () => {
    render(createMap({ animationScale: 0 }));
    reportReady();

    expect(mockCommands.setCamera).toHaveBeenCalledWith(NATIVE_CAMERA);
  });

  test('is reported when it comes to rest', async () => {
    const onCameraChange = jest.fn();
    render(createMap({ onCameraChange }));
    reportReady();
    await finishCameraMove();

    expect(onCameraChange).toHaveBeenCalledWith({ lat: 44, lng: -123, zoom: 11.2 });
  });

  test('is not read before the map is ready', async () => {
    const onCameraChange = jest.fn();
    render(createMap({ onCameraChange }));
    await finishCameraMove();

    expect(onCameraChange).not.toHaveBeenCalled();
  });

  test('of a recreated map goes to a request made while it was covered', () => {
    render(createMap({ camera: { lat: 0, lng: 0, zoom: 2 } }));
    reportReady();
    screen.rerender(createMap({ isVisible: false }));
    reportReady();

    expect(mockCommands.setCamera.mock.calls).toEqual([[NATIVE_CAMERA]]);
  });

  test('of a recreated map stays where a gesture left it', async () => {
    render(createMap());
    reportReady();
    await finishCameraMove();
    reportReady();

    expect(mockCommands.setCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom: 11.2 }));
  });
});

describe('a covered map', () => {
  test('is unmounted when it is not ready yet', () => {
    render(createMap());
    screen.rerender(createMap({ isVisible: false }));

    expect(screen.queryByTestId('map')).toBeNull();
  });

  test('stays mounted once it is ready', () => {
    render(createMap());
    reportReady();
    screen.rerender(createMap({ isVisible: false }));

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});

describe('a marker', () => {
  test('does not track its view', () => {
    render(createMap({ markers: [MARKER] }));

    expect(getProps('marker').tracksViewChanges).toBe(false);
  });

  test('is redrawn once its content has a size', () => {
    render(createMap({ markers: [MARKER] }));
    act(() => jest.runOnlyPendingTimers());
    fireEvent(screen.getByText('50 kW'), 'layout', { nativeEvent: { layout: { width: 60 } } });
    act(() => jest.runOnlyPendingTimers());

    expect(mockCommands.redraw).toHaveBeenCalledTimes(1);
  });

  test('is not redrawn after it is removed', () => {
    render(createMap({ markers: [MARKER] }));
    fireEvent(screen.getByText('50 kW'), 'layout', { nativeEvent: { layout: { width: 60 } } });
    screen.rerender(createMap());
    act(() => jest.runOnlyPendingTimers());

    expect(mockCommands.redraw).not.toHaveBeenCalled();
  });
});

describe('a dash', () => {
  test('is 7 points in pixels on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    renderDashedLine(1);

    expect(getProps('line')).toMatchObject({ lineDashPattern: [21, 21], lineCap: 'butt' });
  });

  test('is 7 points in meters on iOS', () => {
    renderDashedLine(1);

    expect(getProps('line').lineDashPattern[0]).toBeCloseTo(1070.1, 0);
  });

  test('follows the zoom on iOS', async () => {
    renderDashedLine(1);
    reportReady();
    await finishCameraMove();

    expect(getProps('line').lineDashPattern[0]).toBeCloseTo(535.1, 0);
  });

  test('is at least a 400th of its line on iOS', () => {
    renderDashedLine(10);

    expect(getProps('line').lineDashPattern[0]).toBeCloseTo(2779.9, 0);
  });
});
