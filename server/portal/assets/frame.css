/* The title bar, the tab bar, and the panes that a tablet shows side by side. */

[hidden] {
  display: none !important;
}

.signed-in {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

main {
  flex: 1;
  gap: 16px;
  max-width: 34rem;
  padding: 4px 20px 20px;
}

main.wide,
.title-bar {
  max-width: 68rem;
}

.banner,
small {
  word-break: auto-phrase;
}

.group {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.panes {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px 24px;
}

.title-bar {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 64px;
  margin-inline: auto;
  padding: 8px 10px 8px 20px;
}

.title-bar h1 {
  display: -webkit-box;
  flex: 1;
  overflow: hidden;
  font-size: 1.125rem;
  word-break: auto-phrase;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.title-bar a {
  margin-left: -10px;
}

.page-title {
  margin-right: 54px;
  text-align: center;
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  cursor: pointer;
}

:is(.icon-button, .tab-bar) .icon {
  width: 24px;
  height: 24px;
}

:is(.icon-button, .tab-bar a, a.list-row, button.list-row, .text-link):active {
  opacity: 0.6;
}

.sound-button > span {
  display: flex;
  align-items: center;
  gap: 4px;
  padding-inline: 10px;
  color: var(--accent);
  font-weight: 700;
}

.sound-button .when-off {
  color: var(--warning);
}

.sound-button[aria-pressed='true'] .when-off,
.sound-button[aria-pressed='false'] .when-on {
  display: none;
}

.tab-bar {
  position: sticky;
  bottom: 0;
  display: flex;
  justify-content: center;
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.tab-bar a {
  display: grid;
  flex: 1;
  justify-items: center;
  gap: 2px;
  max-width: 10rem;
  padding-block: 10px 8px;
  color: var(--text-muted);
  font-size: 0.75rem;
  text-decoration: none;
}

.tab-bar a[aria-current='page'] {
  color: var(--accent);
}

.connection-warning {
  position: sticky;
  top: 8px;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px 20px;
  border-radius: var(--radius-card);
  background: var(--danger);
  color: var(--background);
}

.connection-warning .icon {
  width: 32px;
  height: 32px;
}

.connection-warning strong {
  display: block;
  font-size: 1.125rem;
}

.connection-warning:not([hidden]) ~ .panes {
  filter: grayscale(1);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

@media (min-width: 46rem) {
  :root {
    font-size: 112.5%;
  }

  .wide .panes {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .wide .panes > :first-child {
    position: sticky;
    top: 16px;
  }
}
