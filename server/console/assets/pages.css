/* Identity photos, the API key and the printable store code. */

.photos {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px;
}

.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: var(--radius-control);
  background: var(--background);
  object-fit: contain;
  cursor: zoom-in;
}

.photos figcaption {
  margin-top: 4px;
  color: var(--text-secondary);
}

.photos small {
  grid-column: 1 / -1;
}

.secret {
  font-family: ui-monospace, monospace;
  font-size: 0.875rem;
}

.poster {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 28px 20px;
  border-radius: var(--radius-control);
  background: white;
  color: var(--background);
  text-align: center;
}

.poster > img {
  max-width: 100%;
  height: auto;
}

.poster strong {
  display: block;
  font-size: 1.5rem;
}

@media print {
  :root {
    color-scheme: light;
  }

  body {
    background: none;
    color: black;
  }

  /* A page with a poster prints nothing else. */
  body:has(.poster) :not(.poster, .poster *, :has(.poster)) {
    display: none;
  }

  body:has(.poster),
  body :has(.poster) {
    display: block;
    background: none;
  }

  .poster {
    zoom: 1.6;
  }
}
