/* The app's design tokens, and the defaults of plain elements. */

:root {
  --background: #1a1a1a;
  --surface: #2a2a2a;
  --accent-surface: #1a2332;
  --divider: #383838;
  --border: #444444;
  --text: #ffffff;
  --text-secondary: #cccccc;
  --text-muted: #aaaaaa;
  --accent: #81b0ff;
  --success: #4caf50;
  --warning: #ff9500;
  --danger: #ff6b6b;
  --amber: #f2b866;
  --mint: #6fd3a8;
  --radius-badge: 8px;
  --radius-control: 12px;
  --radius-card: 20px;
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.875rem / 1.6 'Noto Sans JP',
    'Noto Sans CJK JP',
    'Hiragino Sans',
    'Yu Gothic UI',
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.4;
}

h2 {
  font-size: 1.125rem;
}

small {
  display: block;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

a {
  color: var(--accent);
  text-underline-offset: 4px;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.secondary {
  color: var(--text-secondary);
}

.muted {
  color: var(--text-muted);
}

.single-line {
  white-space: nowrap;
}

.multiline {
  white-space: pre-line;
}

.numeric,
.amount {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.large-amount {
  font-size: 2rem;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.neutral {
  --tone: var(--text-secondary);
}

.accent {
  --tone: var(--accent);
}

.success {
  --tone: var(--success);
}

.warning {
  --tone: var(--warning);
}

.danger {
  --tone: var(--danger);
}
