/* The page frame, and the containers that arrange content. */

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

@media (max-width: 60rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }

  main {
    padding: 20px;
  }
}
