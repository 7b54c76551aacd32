const REFRESH_INTERVAL_MS = 1000;

let renderedHtml = '';

async function refreshLiveSections() {
  const response = await fetch('/live');
  const html = await response.text();
  if (response.ok && html !== renderedHtml) {
    renderedHtml = html;
    document.getElementById('live').innerHTML = html;
  }
}

async function submitControlCall(event) {
  event.preventDefault();
  const { target: form, submitter } = event;
  const response = await fetch(
    submitter.getAttribute('formaction') ?? form.action,
    {
      method: 'POST',
      body: new URLSearchParams(new FormData(form, submitter)),
    }
  );
  const result = await response.json();
  document.getElementById('result').textContent =
    `${submitter.textContent}: ${result.message ?? result.status ?? 'done'}`;
  await refreshLiveSections();
}

document.addEventListener('submit', submitControlCall);
setInterval(refreshLiveSections, REFRESH_INTERVAL_MS);
await refreshLiveSections();
