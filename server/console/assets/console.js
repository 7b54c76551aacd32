import { addClickListener } from './site.js';

addClickListener('[data-fill]', (button) => {
  const field = document.getElementById(button.dataset.fill);
  field.value = button.value;
  field.focus();
});

addClickListener('[data-copy]', async (button) => {
  const field = document.getElementById(button.dataset.copy);
  field.select();
  try {
    await navigator.clipboard.writeText(field.value);
    button.textContent = 'コピーしました';
  } catch {
    button.textContent = '選択されたキーを手動でコピーしてください';
  }
});

// Makes a reload request this URL, instead of repeating the POST that issued an API key.
const reloadUrl =
  document.querySelector('[data-reload-url]')?.dataset.reloadUrl;
if (reloadUrl) {
  history.replaceState(null, '', reloadUrl);
}

const REFRESH_INTERVAL_MS = 3000;

/** Replaces the page's content with its current version, or shows that it is stale. */
async function refreshPage() {
  try {
    const response = await fetch(location.href, {
      headers: { 'Automatic-Refresh': 'true' },
      signal: AbortSignal.timeout(REFRESH_INTERVAL_MS),
    });
    if (response.redirected) {
      location.reload();
      return;
    }
    if (!response.ok) {
      throw new Error(`Unexpected status ${response.status}`);
    }
    const page = new DOMParser().parseFromString(
      await response.text(),
      'text/html'
    );
    document.title = page.title;
    for (const selector of ['main', '.sidebar nav']) {
      const element = document.querySelector(selector);
      // An unchanged element keeps its focus and selection.
      if (!element.isEqualNode(page.querySelector(selector))) {
        element.replaceWith(page.querySelector(selector));
      }
    }
  } catch {
    document.querySelector('[data-refresh-warning]').hidden = false;
  }
  setTimeout(refreshPage, REFRESH_INTERVAL_MS);
}

if (document.querySelector('[data-refresh-warning]')) {
  setTimeout(refreshPage, REFRESH_INTERVAL_MS);
}
