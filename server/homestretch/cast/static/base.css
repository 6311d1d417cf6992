/* 1rem is 16px at 1920×1080. Many Cast devices lay the page out at 1280×720. */
html {
  font-size: calc(100vw / 120);
}
* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
body {
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font: var(--font-body);
  font-size: 2rem;
}
video,
.screen,
.overlay {
  position: fixed;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}
/* A TV can crop 5% of each edge. */
.screen {
  display: flex;
  flex-direction: column;
  padding: 5vh 5vw;
}
.screen > * + * {
  margin-top: 1.5rem;
}

[data-tone='text'] {
  color: var(--text);
}
[data-tone='textSecondary'] {
  color: var(--text-secondary);
}
[data-tone='success'] {
  color: var(--success);
}
[data-tone='warning'] {
  color: var(--warning);
}
[data-tone='dumbbell'] {
  color: var(--dumbbell);
}
[data-tone='power'] {
  color: var(--power);
}
[data-tone='cadence'] {
  color: var(--cadence);
}
[data-tone='heartRate'] {
  color: var(--heart-rate);
}
[data-tone='energy'] {
  color: var(--energy);
}

h1,
h2,
.label,
.caption {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
h2 {
  font: var(--font-title);
  font-size: 4.5rem;
  letter-spacing: -0.02em;
}
.icon {
  width: 1em;
  height: 1em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.badge {
  display: grid;
  place-items: center;
  width: 1.65em;
  height: 1.65em;
  border-radius: var(--radius-pill);
  background: var(--inset);
  color: var(--tone);
}
.card {
  padding: 1.5rem 2.75rem;
  border-radius: 2.25rem;
  background: var(--card);
}

header {
  display: grid;
  grid-template-columns: auto 1fr auto;
  grid-gap: 1.25rem;
  align-items: center;
  font-size: 2.5rem;
}
header h1 {
  font: var(--font-subheading);
  font-size: inherit;
}
.brand {
  display: flex;
  align-items: center;
  color: var(--text-secondary);
  font: var(--font-subheading);
  font-size: 1.75rem;
}
.brand .icon {
  margin-right: 0.75rem;
  color: var(--accent);
  font-size: 2.25rem;
}

.label {
  color: var(--text-secondary);
  font: var(--font-label);
  font-size: 1.625rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.number {
  font: var(--font-number);
  font-size: var(--number-size);
  font-variant-numeric: tabular-nums;
  line-height: 1;
  white-space: nowrap;
}
.unit {
  margin-left: 0.3em;
  color: var(--text-secondary);
  font: var(--font-label);
  font-size: var(--unit-size, 1.875rem);
  line-height: 1;
}
.caption {
  font: var(--font-control);
  font-size: 1.875rem;
}
.metric-row {
  --number-size: 5.5rem;
  display: grid;
  flex: none;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  grid-gap: 1.5rem;
}

.idle,
.overlay {
  display: grid;
  place-items: center;
}
.idle,
.summary {
  background: radial-gradient(ellipse at 50% -20%, var(--highlight), var(--background) 75%);
}
.overlay {
  background: rgba(0, 0, 0, 0.6);
}
.message {
  display: grid;
  grid-gap: 1.5rem;
  justify-items: center;
  text-align: center;
}
.message p {
  color: var(--text-secondary);
  font-size: 2.25rem;
}
.idle .icon {
  color: var(--accent);
  font-size: 13rem;
}
.idle h1 {
  font: var(--font-title);
  font-size: 6rem;
  letter-spacing: -0.02em;
}
.overlay .card {
  width: 64rem;
  padding: 4rem;
  border: 0.125rem solid var(--separator);
}
.overlay .badge {
  font-size: 4.5rem;
}

.summary h2 {
  display: flex;
  flex: 1;
  align-items: center;
  font-size: 6.5rem;
}
.summary h2 .badge {
  margin-right: 2.5rem;
  background: var(--success);
  color: var(--background);
  font-size: 4.5rem;
}
.summary .card {
  padding: 3rem 3.5rem;
}
.headline-totals {
  --number-size: 15rem;
  --unit-size: 3.5rem;
  display: grid;
  grid-template-columns: 1fr 1fr;
  background: var(--highlight);
}
