:root {
  color-scheme: light dark;
  --primary: #007a70;
  --on-primary: #ffffff;
  --primary-container: #ddf5f2;
  --on-primary-container: #006b63;
  --header: #006b63;
  --background: #f4f6f7;
  --surface: #ffffff;
  --border: #e0e5e8;
  --text: #1a1a2e;
  --text-secondary: #5b6776;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  --tone: #475467;
  --tone-background: #eaecf0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 Inter, system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
.underway {
  --tone: #1d4ed8;
  --tone-background: #dbeafe;
}
.arrived {
  --tone: #5b21b6;
  --tone-background: #ede9fe;
}
.delivered,
.confirmed {
  --tone: #166534;
  --tone-background: #dcfce7;
}
.delayed,
.partial {
  --tone: #92400e;
  --tone-background: #fef3c7;
}
.failed {
  --tone: #b42318;
  --tone-background: #fee4e2;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #33c7ba;
    --on-primary: #062b28;
    --primary-container: #123b3c;
    --on-primary-container: #5fd9ce;
    --header: #1a1a2e;
    --background: #12121f;
    --surface: #1e1e33;
    --border: #33334d;
    --text: #f2f4f7;
    --text-secondary: #a3adbd;
  }
  .chip,
  .disc {
    background: color-mix(in srgb, var(--tone) 45%, var(--surface));
    color: var(--tone-background);
  }
  .progress .reached {
    background: color-mix(in srgb, var(--tone) 60%, white);
  }
}
header {
  padding-block: 16px 44px;
  background: var(--header);
  color: #ffffff;
}
header > div,
main {
  max-width: 34rem;
  margin-inline: auto;
  padding-inline: 16px;
}
header > div,
.row {
  display: flex;
  gap: 12px;
  align-items: center;
}
.row {
  flex-wrap: wrap;
  justify-content: space-between;
}
header svg {
  flex: none;
}
header strong {
  font-size: 1.125rem;
  line-height: 1.3;
}
main {
  display: grid;
  gap: 12px;
  margin-top: -28px;
  padding-bottom: 32px;
}
section {
  display: grid;
  gap: 14px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}
h1 {
  font-size: clamp(1.5rem, 7.5vw, 1.875rem);
  line-height: 1.25;
  text-wrap: balance;
}
h2 {
  color: var(--text-secondary);
  font-size: 0.75rem;
  text-transform: uppercase;
}
small,
dt,
time,
.secondary {
  color: var(--text-secondary);
}
small,
dt,
time {
  display: block;
  font-size: 0.875rem;
}
dd + dt {
  margin-top: 10px;
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}
:where(.chip, .disc) {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  border-radius: 99px;
  background: var(--tone-background);
  color: var(--tone);
}
.chip {
  gap: 6px;
  padding: 4px 12px;
  font-size: 0.8125rem;
  font-weight: 600;
}
.disc {
  flex: none;
  width: 2em;
  height: 2em;
}
.progress {
  display: flex;
  gap: 4px;
}
:where(.progress span) {
  flex: 1;
  height: 6px;
  border-radius: 3px;
  background: var(--border);
}
:where(.progress .reached) {
  background: var(--tone);
}
.code {
  gap: 4px 12px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--on-primary-container);
  font-size: 0.875rem;
  font-weight: 600;
}
.code span {
  display: flex;
  flex: 1 1 9.5em;
  gap: 8px;
  align-items: center;
}
.code strong {
  flex: none;
  font-size: 1.5rem;
  letter-spacing: 0.08em;
}
ol,
ul {
  padding: 0;
  list-style: none;
}
ol li {
  position: relative;
  display: flex;
  gap: 12px;
}
ol li:not(:last-child) {
  padding-bottom: 12px;
}
ol li:not(:last-child)::before {
  position: absolute;
  inset-block: 2em 0;
  inset-inline-start: calc(1em - 1px);
  border-inline-start: 2px solid var(--border);
  content: '';
}
img {
  display: block;
  width: 100%;
  max-height: 22rem;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: #ffffff;
  object-fit: contain;
}
.message {
  justify-items: center;
  padding: 32px 24px;
  text-align: center;
}
.message h1 {
  font-size: 1.5rem;
}
.message .disc {
  background: var(--primary-container);
  color: var(--on-primary-container);
  font-size: 2rem;
}
button {
  min-height: 52px;
  padding: 12px 24px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.footnote {
  text-wrap: balance;
  text-align: center;
}
