/* The public pages, which are read on phones. */

body {
  font-size: 1rem;
}

.signed-out main {
  justify-content: start;
}

.signed-out .card {
  padding: 20px;
}

h3 {
  font-size: 1rem;
}

small {
  font-size: 0.8125rem;
}

.button {
  min-height: 56px;
  white-space: normal;
}

.button.danger {
  border-color: transparent;
  background: var(--danger);
  color: var(--background);
}

.site-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.site-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 24px;
  margin-top: auto;
  font-size: 0.875rem;
}

.site-links a {
  padding-block: 12px;
}

.introduction {
  display: grid;
  justify-items: center;
  gap: 8px;
  text-align: center;
  word-break: auto-phrase;
}

.steps {
  counter-reset: step;
}

.steps li {
  display: flex;
  gap: 12px;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  flex: none;
  width: 1.6em;
  height: 1.6em;
  border-radius: 50%;
  background: var(--accent);
  color: var(--background);
  font-weight: 700;
  text-align: center;
}
