export function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function convertToNativeCamera(camera) {
  return { center: convertToCoordinate(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}
