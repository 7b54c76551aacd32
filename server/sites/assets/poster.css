/* The printable store code. */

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
