import { useRef } from 'react';

import { clampZoom, getPositionAtOffset } from '../../../src/domain/mapCamera';

const DRAG_THRESHOLD = 4;
const WHEEL_DELTA_PER_ZOOM = 250;

function measureTouches({ touches }) {
  const [first, second = first] = touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Returns View props that pan by dragging, and zoom by pinching or with the wheel. */
export default function useMapGestures({ setCamera, onPress }) {
  const gesture = useRef(null);

  function moveCamera(offset, zoomChange) {
    setCamera(camera => ({
      ...getPositionAtOffset(camera, offset),
      zoom: clampZoom(camera.zoom + zoomChange),
    }));
  }

  function followTouches({ nativeEvent }) {
    const { touches: previous, isDragging } = gesture.current;
    const touches = measureTouches(nativeEvent);
    const offset = { x: previous.x - touches.x, y: previous.y - touches.y };
    if (Boolean(previous.spread) !== Boolean(touches.spread)) {
      gesture.current = { touches, isDragging: true };
    } else if (isDragging || Math.hypot(offset.x, offset.y) > DRAG_THRESHOLD) {
      gesture.current = { touches, isDragging: true };
      moveCamera(offset, touches.spread && Math.log2(touches.spread / previous.spread));
    }
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => {
      gesture.current = { touches: measureTouches(nativeEvent), isDragging: false };
    },
    onResponderMove: followTouches,
    onResponderRelease: () => gesture.current.isDragging || onPress(),
    onWheel: ({ deltaY }) => moveCamera({ x: 0, y: 0 }, -deltaY / WHEEL_DELTA_PER_ZOOM),
  };
}
