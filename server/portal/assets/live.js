import { playChime } from './chime.js';

const POLL_INTERVAL_MS = 1000;
const REQUEST_TIMEOUT_MS = 4000;
const LIVE_URL = new URL('../live', import.meta.url);

const connectionWarning = document.getElementById('connection-warning');

/** When the page received its content. Ages count from it, because the device's date may be wrong. */
let receivedAtMs = Date.now();

function getLatestPayment(root = document) {
  return root.getElementById('latest-payment');
}

function formatAge(ageSeconds) {
  if (ageSeconds < 60) {
    return `${ageSeconds}秒前`;
  }
  const ageMinutes = Math.floor(ageSeconds / 60);
  return ageMinutes < 60
    ? `${ageMinutes}分前`
    : `${Math.floor(ageMinutes / 60)}時間前`;
}

/** A payment is green for a minute only, so that staff do not take it for the next customer's. */
function updateAge() {
  const ageElement = document.querySelector('[data-age-ms]');
  if (ageElement) {
    const ageMs = Number(ageElement.dataset.ageMs) + Date.now() - receivedAtMs;
    const ageSeconds = Math.max(Math.ceil(ageMs / 1000), 1);
    ageElement.textContent = formatAge(ageSeconds);
    getLatestPayment().classList.toggle('recent', ageSeconds < 60);
  }
}

function announcePayment() {
  document.querySelector('[data-shown-on-payment]')?.removeAttribute('hidden');
  document.getElementById('announcement').textContent =
    getLatestPayment().innerText;
  playChime();
}

function applyUpdate(html) {
  const update = new DOMParser().parseFromString(html, 'text/html');
  const previousState = getLatestPayment().dataset;
  const state = getLatestPayment(update).dataset;
  // Another tab has switched the session to another store.
  if (state.merchantId !== previousState.merchantId) {
    location.reload();
    return;
  }
  for (const element of update.querySelectorAll('[data-live]')) {
    document.getElementById(element.id)?.replaceWith(element);
  }
  receivedAtMs = Date.now();
  updateAge();
  if (Number(state.paymentCount) > Number(previousState.paymentCount)) {
    announcePayment();
  }
}

async function requestUpdate() {
  const { version } = getLatestPayment().dataset;
  // `AbortSignal.timeout` needs iOS 16, which older iPads cannot run.
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(`${LIVE_URL}?version=${version}`, {
    redirect: 'manual',
    signal: controller.signal,
  });
  if (response.type === 'opaqueredirect') {
    // The session has ended, so the reload leads to the sign-in page.
    location.reload();
  } else if (!response.ok) {
    throw new Error(`GET ${LIVE_URL} returned status ${response.status}`);
  } else if (response.status !== 204) {
    applyUpdate(await response.text());
  }
}

async function pollForUpdates() {
  try {
    await requestUpdate();
    connectionWarning.hidden = true;
  } catch {
    connectionWarning.hidden = false;
  }
  setTimeout(pollForUpdates, POLL_INTERVAL_MS);
}

/** The browser releases the lock whenever the page is hidden, and refuses it on a low battery. */
function keepScreenOn() {
  if (!document.hidden) {
    navigator.wakeLock?.request('screen').catch(console.warn);
  }
}

updateAge();
setInterval(updateAge, 1000);
pollForUpdates();
keepScreenOn();
document.addEventListener('visibilitychange', keepScreenOn);
