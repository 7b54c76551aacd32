export function addClickListener(selector, handleClick) {
  for (const button of document.querySelectorAll(selector)) {
    button.addEventListener('click', () => handleClick(button));
  }
}

/** A posted form cannot be recalled, so its dialog offers no way to cancel until the response arrives. */
function setFormBusy(form, isBusy) {
  form.setAttribute('aria-busy', isBusy);
  for (const button of form.querySelectorAll('[data-close-dialog]')) {
    button.disabled = isBusy;
  }
}

function preventWhileBusy(event) {
  if (document.querySelector('form[aria-busy="true"]')) {
    event.preventDefault();
  }
}

addClickListener('[data-print]', () => window.print());

addClickListener('[data-open-dialog]', (button) =>
  document.getElementById(button.dataset.openDialog).showModal()
);

addClickListener('[data-close-dialog]', (button) =>
  button.closest('dialog').close()
);

for (const form of document.querySelectorAll('form[method="post"]')) {
  // The first listener keeps a double click from posting the form twice.
  form.addEventListener('submit', preventWhileBusy);
  form.addEventListener('submit', () => setFormBusy(form, true));
  window.addEventListener('pagehide', () => setFormBusy(form, false));
}

// Android's Back button fires `cancel`. A second Escape would close a dialog without that event.
document.addEventListener('cancel', preventWhileBusy, { capture: true });
document.addEventListener('keydown', (event) => {
  if (event.key === 'Escape') {
    preventWhileBusy(event);
  }
});

// Reopens a dialog whose form the server refused.
document.querySelector('dialog[data-open]')?.showModal();
