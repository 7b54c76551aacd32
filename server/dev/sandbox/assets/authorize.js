const returnLink = document.getElementById('return-link');

// The preview shows this page in a frame, because a browser cannot open `jikapay://`.
if (returnLink && window.parent !== window) {
  window.parent.postMessage({ returnUrl: returnLink.href }, '*');
} else {
  returnLink?.click();
}
