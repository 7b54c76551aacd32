/* Forms that are sized for a thumb, and the QR code for an amount. */

.button,
input {
  min-height: 52px;
  font-size: 1rem;
}

.button.primary {
  min-height: 56px;
}

.list-row > .button {
  min-height: 44px;
  padding-inline: 12px;
  font-size: 0.875rem;
}

label {
  font-weight: 400;
}

input {
  background: var(--surface);
}

.card input {
  background: var(--background);
}

.search-row > input {
  flex-basis: 0;
}

::placeholder {
  color: var(--text-muted);
}

.page-form {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
}

.centered-form {
  justify-content: center;
}

.footer {
  display: grid;
  gap: 8px;
  margin-top: auto;
}

.centered {
  text-align: center;
}

.text-link {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  font-weight: 700;
  text-decoration: none;
}

.introduction {
  display: grid;
  justify-items: center;
  gap: 4px;
  margin-bottom: 12px;
  text-align: center;
  word-break: auto-phrase;
}

.introduction img {
  margin-bottom: 12px;
}

.introduction strong {
  color: var(--text);
}

.amount-input {
  position: relative;
  display: flex;
  align-items: center;
  font-size: 2rem;
  font-weight: 700;
}

.amount-input span {
  position: absolute;
  left: 16px;
}

.amount-input input {
  padding-left: calc(16px + 0.64em);
  font-size: inherit;
}

.amount-code {
  display: grid;
  justify-items: center;
  padding: 20px 8px 8px;
  border-radius: var(--radius-card);
  background: white;
  color: var(--background);
  text-align: center;
}

.amount-code img {
  width: min(100%, 42vh);
  height: auto;
}
