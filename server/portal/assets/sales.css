/* The latest payment, totals, and lists of payments. */

/* The digits, comma, colon, minus and yen sign of Inter Bold. */
@font-face {
  font-family: 'Inter Digits';
  font-weight: 700;
  font-display: swap;
  src: url('inter-digits.woff2');
}

.hero-amount,
.amount,
.amount-input,
.totals dd,
.latest-payment strong,
strong.numeric {
  font-family: 'Inter Digits', sans-serif;
}

.hero-amount {
  display: block;
  font-size: clamp(2rem, 12vw, 3rem);
  font-weight: 700;
  line-height: 1.25;
}

.badge.refund {
  background: color-mix(in srgb, var(--amber) 15%, var(--surface));
  color: var(--amber);
}

.refund-amount {
  color: var(--amber);
}

.latest-payment,
.payment-summary {
  display: grid;
  justify-items: center;
  gap: 4px;
  text-align: center;
}

.latest-payment {
  align-content: center;
  border: 1px solid transparent;
}

.latest-payment.empty {
  min-height: 50vh;
  padding-inline: 0;
  background: none;
}

.latest-payment h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1rem;
}

.latest-payment strong {
  color: var(--text);
  font-size: 1.125rem;
}

.latest-payment.recent {
  border-color: var(--success);
  background: color-mix(in srgb, var(--success) 14%, var(--background));
}

.latest-payment.recent .when-earlier,
.latest-payment:not(.recent) .when-recent {
  display: none;
}

.when-recent {
  color: color-mix(in srgb, var(--success) 75%, white);
}

.when-earlier {
  color: var(--text-muted);
}

.payment-summary {
  padding-block: 12px;
}

.payment-summary .icon-circle {
  width: 72px;
  height: 72px;
  margin-bottom: 4px;
  background: color-mix(in srgb, var(--tone) 14%, var(--background));
  color: var(--tone);
}

.totals,
.list-card {
  padding-inline: 16px;
  border-radius: var(--radius-card);
  background: var(--surface);
}

.totals {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 16px;
  padding-block: 16px;
}

.totals > div {
  --tone: var(--accent);
  flex: auto;
}

.totals > :nth-child(2) {
  --tone: var(--mint);
}

.totals > :nth-child(3) {
  --tone: var(--amber);
}

.totals dt {
  padding: 0;
  font-size: 0.8125rem;
}

.totals dt::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 50%;
  background: var(--tone);
}

.totals dd {
  padding: 0;
  font-size: 1.125rem;
  font-weight: 700;
}

.list-row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 56px;
  padding: 10px 0;
  border: 0;
  background: none;
  color: inherit;
  font-size: 1rem;
  line-height: 1.4;
  text-align: left;
  text-decoration: none;
}

.list-row + .list-row {
  border-top: 1px solid var(--divider);
}

.list-row > .icon {
  margin-left: -4px;
  color: var(--text-muted);
}

.row-text {
  flex: auto;
}

.row-value {
  display: flex;
  flex-wrap: wrap-reverse;
  align-items: center;
  justify-content: end;
  gap: 2px 12px;
}

.details {
  display: grid;
  grid-template-columns: max-content minmax(0, 1fr);
}

dl.card.details {
  padding: 2px 16px;
}

.details dd {
  text-align: right;
}

.period-summary {
  display: grid;
  gap: 4px;
  padding: 8px 16px 16px;
}

.period-summary :is(h2, .hero-amount) {
  text-align: center;
}

.period-switcher {
  display: grid;
  grid-template-columns: 44px 1fr 44px;
  align-items: center;
  margin-inline: -8px;
}

.period-switcher h2 {
  font-size: 1rem;
}

.empty-state {
  margin-block: auto;
  padding-block: 32px;
}

@media (min-width: 46rem) {
  .wide .latest-payment {
    min-height: 20rem;
  }

  .wide .panes:has(.empty) {
    grid-template-columns: 30rem;
    justify-content: center;
  }

  .wide .latest-payment .hero-amount {
    font-size: min(7vw, 4.5rem);
  }
}
