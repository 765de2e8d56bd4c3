function setColor(featureType, elementType, color) {
  return { featureType, elementType, stylers: [{ color }] };
}

function hideElement(featureType, elementType) {
  return { featureType, elementType, stylers: [{ visibility: 'off' }] };
}

/** Returns a Google Maps style in the theme's `colors`, without icons that compete with pins. */
export function createMapStyle(colors) {
  return [
    setColor('all', 'geometry', colors.mapLand),
    setColor('all', 'labels.text.fill', colors.onSurfaceVariant),
    setColor('all', 'labels.text.stroke', colors.mapLand),
    setColor('administrative', 'geometry.stroke', colors.outline),
    setColor('poi.park', 'geometry', colors.mapPark),
    setColor('road', 'geometry', colors.mapRoad),
    setColor('road.highway', 'geometry.stroke', colors.outlineVariant),
    setColor('water', 'geometry', colors.mapWater),
    hideElement('poi', 'labels'),
    hideElement('road', 'labels.icon'),
    hideElement('transit', 'all'),
  ];
}
