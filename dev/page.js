const { classList, dataset } = document.documentElement;
const launchMessage = document.getElementById('launch-message');

export const rootElement = document.getElementById('root');

export function showSystemBars() {
  classList.add('has-system-bars');
}

/** Text that is measured before its font arrives gets the wrong width. */
export function loadFonts() {
  return Promise.all(Array.from(document.fonts, font => font.load()));
}

export function showProgress(fraction) {
  launchMessage.textContent = `Preparing records… ${Math.round(fraction * 100)}%`;
  // The browser paints only between tasks.
  return new Promise(resolve => setTimeout(resolve));
}

/** The panel and the end-to-end tests reach `controls` as `window.preview`. */
export function showApp(controls) {
  window.preview = controls;
  document.getElementById('launch-screen').remove();
  dataset.status = 'ready';
}

export function showStartupError(error) {
  console.error(error);
  launchMessage.textContent = error.message;
  dataset.status = 'failed';
}
