function addClickListener(selector, handleClick) {
  for (const button of document.querySelectorAll(selector)) {
    button.addEventListener('click', () => handleClick(button));
  }
}

addClickListener('[data-print]', () => window.print());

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

// Prevents a double click from posting a form twice.
for (const form of document.querySelectorAll('form[method="post"]')) {
  form.addEventListener('submit', ({ submitter }) => {
    submitter.disabled = true;
    window.addEventListener('pagehide', () => {
      submitter.disabled = false;
    });
  });
}

// Reopens a dialog whose form the server refused.
document.querySelector('dialog[data-open]')?.showModal();

// Makes a reload request this URL, instead of repeating the POST that issued an API key.
const reloadUrl =
  document.querySelector('[data-reload-url]')?.dataset.reloadUrl;
if (reloadUrl) {
  history.replaceState(null, '', reloadUrl);
}
