/* Buttons, form fields and dialogs. */

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

.button,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 8px 20px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--surface);
  color: var(--text);
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  transition: filter 120ms;
}

.chip {
  padding-inline: 16px;
  border-radius: 22px;
  color: var(--text-secondary);
  font-weight: 400;
}

.button:hover,
.chip:hover {
  filter: brightness(1.15);
}

.button:active,
.chip:active {
  filter: brightness(0.85);
}

form[aria-busy='true'] .button {
  opacity: 0.6;
  cursor: progress;
}

.button.primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--background);
}

.button.danger {
  color: var(--danger);
}

dialog .button.danger {
  border-color: transparent;
  background: var(--danger);
  color: var(--background);
}

.next-page {
  align-self: center;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

label {
  color: var(--text-secondary);
  font-weight: 700;
}

input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--background);
  font-size: 1rem;
}

textarea {
  resize: vertical;
}

:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}

[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error {
  color: var(--danger);
}

.search-row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
  max-width: 52rem;
}

.search-row > :is(input, .field) {
  flex: 1 8rem;
  min-width: 0;
}

.search-row :is(input, select) {
  background: var(--surface);
}

dialog {
  width: 32rem;
  margin: auto;
  padding: 28px;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
  color: inherit;
  word-break: auto-phrase;
}

dialog::backdrop {
  background: rgb(0 0 0 / 65%);
}

dialog .button {
  flex: 1;
}

form:not([aria-busy='true']) .busy-notice {
  display: none;
}
