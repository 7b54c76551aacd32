/* Cards, tables, badges, banners and empty states. */

.card,
.table-card {
  border-radius: var(--radius-card);
  background: var(--surface);
}

.card {
  padding: 20px;
}

dl.card {
  display: grid;
  grid-template-columns: max-content minmax(0, 1fr);
  padding-block: 8px;
}

dt,
dd {
  padding-block: 12px;
}

dt {
  padding-right: 24px;
  color: var(--text-muted);
}

:is(dt, dd):not(:first-of-type) {
  border-top: 1px solid var(--divider);
}

.table-card {
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  padding: 12px 20px;
  text-align: left;
}

th {
  color: var(--text-muted);
  font-size: 0.75rem;
  white-space: nowrap;
}

td {
  max-width: 24rem;
}

tr {
  position: relative;
}

thead + tbody,
tr + tr {
  border-top: 1px solid var(--divider);
}

tr:has(.row-link):hover {
  background: var(--accent-surface);
}

.amount {
  font-weight: 700;
  text-align: right;
}

td.amount {
  font-size: 1rem;
}

td.name {
  min-width: 10rem;
}

.row-title {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 14rem;
}

.row-link {
  color: inherit;
  font-size: 1rem;
  text-decoration: none;
}

/* Extends the link over its row. */
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}

.row-action {
  position: relative;
  width: 0;
}

.icon-tile,
.icon-circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-control);
  background: var(--accent-surface);
  color: var(--accent);
}

.icon-circle {
  width: 96px;
  height: 96px;
  margin-bottom: 12px;
  border-radius: 50%;
}

.icon-circle .icon {
  width: 40px;
  height: 40px;
}

.badge,
.banner {
  background: color-mix(in srgb, var(--tone) 14%, var(--background));
}

.badge {
  display: inline-block;
  padding: 2px 8px;
  border-radius: var(--radius-badge);
  color: var(--tone);
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
  border-radius: var(--radius-control);
}

.banner .icon {
  color: var(--tone);
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 96px;
  text-align: center;
  word-break: auto-phrase;
}

.empty-state .button {
  margin-block: 16px;
}
