import { wideWindowQuery } from './layout.js';

const BUNDLE_URL = '/dev/index.bundle?platform=web&dev=true';

async function showBuildError() {
  const { message } = await (await fetch(BUNDLE_URL)).json();
  document.getElementById('launch-message').textContent = message;
  document.documentElement.dataset.status = 'failed';
}

function loadBundle() {
  const script = document.createElement('script');
  script.src = BUNDLE_URL;
  script.onerror = showBuildError;
  document.head.append(script);
}

if (wideWindowQuery.matches) {
  window.location.replace(`/frame${window.location.search}`);
} else {
  loadBundle();
}
