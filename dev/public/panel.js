import { wideWindowQuery } from './layout.js';

const TEST_EMAIL = 'driver@example.com';
const MAIL_POLL_INTERVAL_MS = 2000;

const iframe = document.querySelector('iframe');
const controls = document.getElementById('controls');
const parameters = new URLSearchParams(window.location.search);

function loadApp() {
  iframe.contentWindow.location.replace(`/?${parameters}&systemBars=shown`);
}

/** An iframe's prefers-color-scheme follows the color-scheme of the page around it. */
function setAppearance(appearance) {
  document.documentElement.style.colorScheme = appearance === 'auto' ? '' : appearance;
}

function applyControl({ name, value }) {
  parameters.set(name, value);
  window.history.replaceState(null, '', `?${parameters}`);
  const { preview } = iframe.contentWindow;
  if (name === 'appearance') {
    setAppearance(value);
  } else if (preview && (name === 'network' || name === 'location')) {
    preview.setDeviceState({ [name]: value });
  } else {
    loadApp();
  }
}

function initializeControls() {
  const location = parameters.get('location');
  const locationSelect = controls.elements.location;
  if (location && ![...locationSelect.options].some(option => option.value === location)) {
    locationSelect.add(new Option(location));
  }
  for (const [name, value] of parameters) {
    if (controls.elements[name]) {
      controls.elements[name].value = value;
    }
  }
  setAppearance(controls.elements.appearance.value);
}

async function describeLatestMail() {
  try {
    const response = await fetch(`/api/dev/mail?to=${TEST_EMAIL}`);
    const messages = await response.json();
    return messages[0] ?? { subject: '', text: 'No mail yet.' };
  } catch {
    return { subject: 'The server is not running', text: 'See its output in the terminal.' };
  }
}

function setText(elementId, text) {
  const element = document.getElementById(elementId);
  // Rewriting unchanged text would clear a selection that is being copied.
  if (element.textContent !== text) {
    element.textContent = text;
  }
}

async function showLatestMail() {
  const { subject, text } = await describeLatestMail();
  setText('mail-subject', subject);
  setText('mail-text', text.trim());
  setTimeout(showLatestMail, MAIL_POLL_INTERVAL_MS);
}

async function resetPreview() {
  localStorage.clear();
  for (const { name } of await indexedDB.databases()) {
    indexedDB.deleteDatabase(name);
  }
  loadApp();
}

if (wideWindowQuery.matches) {
  initializeControls();
  controls.addEventListener('change', event => applyControl(event.target));
  document.getElementById('reset').addEventListener('click', resetPreview);
  loadApp();
  showLatestMail();
} else {
  window.location.replace(`/${window.location.search}`);
}
