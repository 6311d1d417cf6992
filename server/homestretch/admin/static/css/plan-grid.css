.week-row {
  grid-template-columns: 88px repeat(7, minmax(0, 1fr));
  align-items: stretch;
}
.week-header {
  display: flex;
  flex-direction: column;
  justify-content: center;
  & h3 {
    padding-left: 12px;
    font: var(--font-control);
  }
}

.day {
  position: relative;
  display: flex;
  flex-direction: column;
  min-height: 96px;
  border: 1px dashed var(--separator);
  border-radius: var(--radius-small);
  color: var(--text-secondary);
  &:not([data-equipment='']) {
    border-color: transparent;
    background: color-mix(in srgb, var(--tone) 13%, var(--card));
    color: var(--text);
  }
  &:not([data-equipment='']) .icon {
    color: var(--tone);
  }
  &:hover {
    border-color: var(--tone);
  }
  &:has(.error) {
    border: 2px solid var(--danger);
  }
  &:has(.day-picker :focus-visible) {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
  & .error {
    padding: 0 10px 10px;
  }
}

/* The native select lies transparent over the day's summary. */
.day-picker {
  position: relative;
  flex: 1;
  padding: 8px 10px;
  & div {
    display: grid;
    gap: 2px;
  }
  & .label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  & .icon {
    width: 22px;
    height: 22px;
  }
  & strong {
    font: var(--font-control);
  }
  & .caption {
    font-size: 0.75rem;
  }
  & select {
    position: absolute;
    inset: 0;
    height: 100%;
    opacity: 0;
  }
}

.day-target {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 68px;
  gap: 4px;
  margin-top: -6px;
  padding: 0 4px 4px;
  font: var(--font-control);
  .day & :is(input[name], select) {
    min-height: 36px;
    padding: 4px 6px;
    border-radius: 10px;
    background-color: var(--card);
  }
}

@media (width < 1160px) {
  .week-row {
    grid-template-columns: repeat(auto-fill, minmax(136px, 1fr));
  }
  .week-header {
    grid-column: 1 / -1;
    flex-direction: row;
    align-items: center;
    justify-content: space-between;
  }
}
