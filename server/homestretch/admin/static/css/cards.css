.card {
  padding: clamp(16px, 2vw, 24px);
  border-radius: var(--radius-medium);
  background: var(--card);
}
.card header {
  display: grid;
  gap: 4px;
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr));
  gap: 16px;
  padding: 0;
  list-style: none;
}

.record {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 2px;
  padding: 20px;
  &[data-equipment] {
    background: linear-gradient(
      165deg,
      color-mix(in srgb, var(--tone) 16%, var(--card)),
      var(--card) 65%
    );
  }
  & > .label {
    margin-bottom: 2px;
    color: var(--tone);
  }
  & h2 {
    padding-right: 36px;
  }
  & > .icon {
    position: absolute;
    top: 20px;
    right: 20px;
    width: 28px;
    height: 28px;
    color: var(--tone);
  }
  & h2 a {
    outline: 0;
    text-decoration: none;
  }
  /* The title's link covers the card, and the publish button lies above it. */
  & h2 a::after {
    content: '';
    position: absolute;
    inset: 0;
    border-radius: var(--radius-medium);
  }
  &:has(h2 a:hover) {
    box-shadow: inset 0 0 0 1px var(--tone);
  }
  &:has(h2 a:focus-visible) {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
  & form {
    display: flex;
    align-items: center;
    justify-content: space-between;
    margin: auto -14px -12px 0;
    padding-top: 8px;
  }
  & .description {
    margin-top: 12px;
    color: var(--text-secondary);
    font-size: 0.875rem;
    white-space: pre-line;
  }
}

.status {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  color: var(--warning);
  font: var(--font-caption);
  font-weight: 600;
  &::before {
    content: '';
    width: 8px;
    height: 8px;
    border: 1.5px solid;
    border-radius: 50%;
    box-sizing: border-box;
  }
  &.published {
    color: var(--success);
  }
  &.published::before {
    background: currentColor;
  }
}

.profile {
  width: 100%;
  height: 72px;
  margin-top: 16px;
  fill: var(--tone);
  .cover & {
    height: 132px;
  }
  &.placeholder {
    display: grid;
    place-items: center;
    border: 1px dashed var(--separator);
    border-radius: var(--radius-small);
  }
}
.axis {
  display: flex;
  justify-content: space-between;
  margin-top: 4px;
  color: var(--text-secondary);
  font: var(--font-label);
  font-weight: 400;
}

.metrics {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
  margin-top: 16px;
  & dt {
    white-space: nowrap;
  }
  & dd {
    font: var(--font-number);
    font-variant-numeric: tabular-nums;
  }
  & dd[data-equipment] {
    color: var(--tone);
  }
}

/* One row per week and one cell per day, as in the schedule. */
.mix-calendar {
  display: grid;
  grid-auto-rows: minmax(0, 22px);
  gap: 3px;
  height: 97px;
  margin-top: 16px;
  & div {
    display: flex;
    gap: 3px;
  }
  & span {
    flex: 1;
    border-radius: 6px;
    background: var(--inset);
  }
  & span[data-equipment] {
    background: var(--tone);
  }
}

.phone {
  max-height: calc(100vh - 200px);
  min-height: 480px;
  padding: 28px 16px;
  overflow-y: auto;
  border: 8px solid var(--inset);
  border-radius: 40px;
  scrollbar-width: none;
  & h2 {
    margin-block: 4px 16px;
    font: var(--font-title);
    letter-spacing: -0.025em;
  }
  & .card {
    display: grid;
    gap: 12px;
    margin-top: 12px;
    padding: 16px;
  }
  & .card p {
    color: var(--text-secondary);
    white-space: pre-line;
  }
}
