export { expect } from '@playwright/test';
export { captureScreen } from './captureScreen';
export { test } from './fixtures';
export {
  listMail,
  openApp,
  pickDateTime,
  readSignInCode,
  reloadApp,
  setLocation,
  setNetwork,
} from './preview';
