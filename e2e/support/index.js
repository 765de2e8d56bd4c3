export { expect } from '@playwright/test';
export { captureScreen } from './captureScreen';
export { chooseOption, fillFields, openTab, pressButton } from './controls';
export { test } from './fixtures';
export { addVehicle, endTrip, startTrip } from './flows';
export {
  listMail,
  openApp,
  pickDateTime,
  readSignInCode,
  reloadApp,
  setLocation,
  setNetwork,
} from './preview';
