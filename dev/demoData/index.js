export { createDemoRecords } from './createDemoRecords';
export { createExtremeRecords } from './createExtremeRecords';
export { createLargeRecords } from './createLargeRecords';
export { createSingleTripRecords } from './createSingleTripRecords';
export { loadRecords } from './loadRecords';
