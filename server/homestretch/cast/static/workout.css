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
  --number-size: 13rem;
  flex: 1;
}
.without-video .status > .metric:only-child {
  --number-size: 19rem;
}
.without-video .profile {
  height: 7.5rem;
}
.tiles {
  --number-size: 11rem;
  --unit-size: 2.75rem;
  display: grid;
  flex: none;
  grid-template-columns: 1fr 1fr;
  grid-gap: 1.5rem;
  height: 18.5rem;
}
.tile {
  display: grid;
  grid-template-columns: minmax(24rem, auto) 1fr;
  align-items: start;
}
.trend {
  align-self: center;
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

/* The scrims keep text legible over any picture, and leave the middle of the video clear. */
.with-video {
  background: linear-gradient(
    rgba(0, 0, 0, 0.85),
    rgba(0, 0, 0, 0.65) 20%,
    transparent 36%,
    transparent 62%,
    rgba(0, 0, 0, 0.8) 80%
  );
}
.with-video .status {
  --number-size: 6rem;
  margin-top: 0.75rem;
  margin-bottom: auto;
}
.with-video .status .label,
.with-video .detail {
  color: var(--text);
}
.with-video .guidance h2 {
  font-size: 2.75rem;
}
.with-video .subtitle,
.with-video .detail {
  font-size: 1.75rem;
}
.with-video .countdown {
  --number-size: 8rem;
  margin-left: 2rem;
}
.with-video .profile {
  height: 3.5rem;
}
.with-video .metric-row {
  --number-size: 4.5rem;
  --unit-size: 1.5rem;
  grid-gap: 1rem;
  margin-top: 1rem;
  padding: 1.5rem 2.25rem;
}
.with-video .metric-row .label,
.with-video .metric-row .caption {
  font-size: 1.5rem;
}
