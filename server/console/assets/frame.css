/* The sidebar, which becomes a top bar in a narrow window. */

.signed-in {
  display: grid;
  grid-template-columns: 15rem minmax(0, 1fr);
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100dvh;
  padding: 28px 16px 20px;
  overflow-y: auto;
  border-right: 1px solid var(--divider);
}

.sidebar .brand {
  padding-inline: 8px;
}

.sidebar nav {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
}

.sidebar a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding-inline: 12px;
  border-radius: var(--radius-control);
  color: var(--text-secondary);
  text-decoration: none;
  white-space: nowrap;
}

.sidebar a:hover {
  background: var(--surface);
}

.sidebar a[aria-current='page'] {
  background: var(--accent-surface);
  color: var(--accent);
  font-weight: 700;
}

.sidebar form {
  display: grid;
  gap: 8px;
  text-align: center;
}

.count {
  min-width: 24px;
  margin-left: auto;
  padding-inline: 8px;
  border-radius: var(--radius-control);
  background: var(--accent);
  color: var(--background);
  font-size: 0.75rem;
  font-weight: 700;
  text-align: center;
}

@media (max-width: 60rem) {
  .signed-in {
    grid-template-columns: minmax(0, 1fr);
  }

  .sidebar {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 12px;
    height: auto;
    padding: 12px;
    border-right: 0;
    border-bottom: 1px solid var(--divider);
  }

  .sidebar nav {
    flex: 100%;
    flex-direction: row;
    order: 1;
    overflow-x: auto;
  }
}

/* Beside the sidebar, a window of 1024 px leaves a table about 700 px. */
@media (max-width: 80rem) {
  .signed-in main {
    padding-inline: 20px;
  }

  th,
  td {
    padding-inline: 12px;
  }

  td.numeric {
    white-space: normal;
    overflow-wrap: normal;
  }

  .row-title {
    min-width: 11rem;
  }
}

.banner[hidden] {
  display: none;
}
