.status {
  display: grid;
  grid-template-columns: auto 1fr;
  grid-gap: 4rem;
  align-items: center;
}
.guidance {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  text-align: right;
}
/* Without a countdown, the title can be a number that changes every second. */
.guidance-text:only-child h2 {
  font-variant-numeric: tabular-nums;
}
.subtitle {
  font: var(--font-subheading);
  font-size: 2.25rem;
}
.detail {
  overflow: hidden;
  color: var(--text-secondary);
  text-overflow: ellipsis;
  white-space: nowrap;
}
.countdown {
  flex: none;
  margin-left: 3rem;
  color: var(--accent);
}

.profile {
  display: flex;
  flex: none;
  align-items: flex-end;
}
.bar,
.target-progress {
  overflow: hidden;
  border-radius: 0.75rem;
  background: var(--highlight);
}
.bar {
  flex-basis: 0;
  height: calc(14% + 86% * var(--intensity));
}
.bar + .bar {
  margin-left: calc(8rem / (var(--bar-count) + 6));
}
.bar.current {
  background: var(--accent-fill);
}
.fill {
  height: 100%;
  background: var(--accent);
}
.bar .fill {
  opacity: calc(0.4 + 0.7 * var(--intensity));
}
.bar.current .fill {
  background: var(--text);
  opacity: 1;
}
.target-progress {
  flex: none;
  height: 1.25rem;
}
.target-progress.complete .fill {
  background: var(--success);
}

.without-video .status {
  --number-size: 11.5rem;
  flex: 1;
  align-content: center;
  align-items: end;
}
.without-video .status > .metric:only-child {
  --number-size: 17rem;
  grid-column: 1 / -1;
  text-align: center;
}
.without-video .profile {
  height: 6.5rem;
}
.tiles {
  --number-size: 10rem;
  --unit-size: 2.75rem;
  display: grid;
  flex: none;
  grid-template-columns: 1fr 1fr;
  grid-gap: 1.5rem;
}
.tile {
  height: 18rem;
  display: grid;
  grid-template-columns: minmax(24rem, auto) 1fr;
  align-items: center;
}
/* Room for a caption, so that the numbers of both tiles share a baseline. */
.tile .metric {
  height: 15rem;
}
.trend {
  width: 100%;
  height: 9rem;
  overflow: visible;
  fill: none;
  stroke: currentColor;
  stroke-width: 0.375rem;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.trend path {
  vector-effect: non-scaling-stroke;
}

.end-dot {
  stroke-width: 1.125rem;
}

.with-video {
  justify-content: space-between;
}
.with-video .card {
  padding: 1.5rem 2.25rem;
}
.with-video .status {
  --number-size: 6.5rem;
  grid-template-columns: minmax(36rem, auto) auto;
  align-items: stretch;
  justify-content: space-between;
}
.with-video .status .card {
  display: grid;
  align-items: center;
}
.with-video header {
  grid-gap: 1rem;
  font-size: 2rem;
}
.with-video .brand,
.with-video .status .label {
  display: none;
}
.with-video .guidance h2 {
  font-size: 2.75rem;
}
.with-video .subtitle,
.with-video .detail {
  font-size: 1.75rem;
}
.with-video .countdown {
  --number-size: 8.5rem;
  margin-left: 2rem;
}
.with-video .profile {
  height: 3rem;
  margin-bottom: 1.25rem;
}
.with-video .metric-row {
  --number-size: 4.5rem;
  --unit-size: 1.5rem;
  grid-gap: 1rem;
}
.with-video .metric-row .label,
.with-video .metric-row .caption {
  font-size: 1.5rem;
}
