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
