/* Identity photos and the API key. */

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
