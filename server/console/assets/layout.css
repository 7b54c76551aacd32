/* The page frame, the navigation, and the containers that arrange content. */

.signed-in {
  display: grid;
  grid-template-columns: 15rem minmax(0, 1fr);
}

main {
  display: flex;
  flex-direction: column;
  gap: 24px;
  width: 100%;
  max-width: 80rem;
  margin-inline: auto;
  padding: 32px 40px 48px;
}

.signed-out main {
  justify-content: center;
  max-width: 30rem;
  min-height: 100dvh;
  padding: 20px;
}

.signed-out .card {
  padding: 32px;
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

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.125rem;
  line-height: 1.3;
}

.back-link {
  display: flex;
  align-items: center;
  align-self: start;
  gap: 4px;
  min-height: 44px;
  margin: -12px 0 -20px -4px;
  text-decoration: none;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

.page-header > :first-child {
  flex: 1 20rem;
}

.page-header h1 + p {
  margin-top: 4px;
}

.actions,
.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.stack,
.section {
  display: flex;
  flex-direction: column;
  gap: 20px;
}

.section {
  gap: 8px;
}

.section > h2 {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.columns {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 24px;
}

.wide-end {
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
}

.narrow {
  max-width: 36rem;
}

@media (width < 60rem) {
  .signed-in,
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }

  main {
    padding: 20px;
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
