.button,
.icon-button,
.chip {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--touch-target);
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--inset);
  color: var(--text);
  font: var(--font-control);
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  transition:
    opacity 100ms,
    background-color 100ms;
  &:hover {
    opacity: 0.88;
  }
  &:active {
    opacity: 0.7;
  }
  &:disabled {
    opacity: 0.4;
    cursor: default;
  }
  /* The real input covers its label, and stays reachable by keyboard. */
  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
  &:has(input:focus-visible) {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
}

.button {
  padding-inline: 24px;
  font-size: 1rem;
  &.small {
    padding-inline: 16px;
    font: var(--font-control);
  }
  &.primary {
    background: var(--accent-fill);
    color: var(--on-fill);
  }
  &.quiet {
    background: none;
    color: var(--accent);
  }
  &.quiet:hover {
    background: var(--inset);
  }
}

.icon-button {
  flex: none;
  width: var(--touch-target);
  padding: 0;
  background: none;
  color: var(--text-secondary);
  &.filled,
  &:hover:enabled {
    background: var(--inset);
    color: var(--text);
  }
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chip {
  padding-inline: 16px;
  &[data-equipment] .icon {
    width: 24px;
    height: 24px;
    color: var(--tone);
  }
  &:not([data-equipment], :has(:checked)) .icon {
    opacity: 0.25;
  }
  &:has(:checked) {
    background: color-mix(in srgb, var(--tone) 14%, var(--card));
    box-shadow: inset 0 0 0 2px var(--tone);
  }
  &:has(:checked) .icon {
    color: var(--tone);
  }
}

input:not([type='radio'], [type='checkbox'], [type='file']),
select,
textarea {
  width: 100%;
  min-width: 0;
  min-height: var(--touch-target);
  padding: 8px 12px;
  border: 2px solid transparent;
  border-radius: var(--radius-small);
  background-color: var(--inset);
  color: var(--text);
  font: inherit;
  &:focus-visible {
    border-color: var(--accent);
    outline: 0;
  }
  &[aria-invalid] {
    border-color: var(--danger);
  }
  &[aria-invalid]:focus-visible {
    box-shadow: 0 0 0 4px color-mix(in srgb, var(--danger) 30%, transparent);
  }
}
::placeholder {
  color: var(--text-secondary);
}
textarea {
  display: block;
  resize: vertical;
}
select {
  padding-right: 32px;
  appearance: none;
  cursor: pointer;
  /* Two triangles form the arrow, so that it follows the text colour. */
  background-image:
    linear-gradient(45deg, transparent 50%, currentColor 50%),
    linear-gradient(135deg, currentColor 50%, transparent 50%);
  background-position:
    right 17px center,
    right 12px center;
  background-size: 5px 5px;
  background-repeat: no-repeat;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
  min-width: 0;
  padding: 0;
  border: 0;
  & > :is(label, legend) {
    padding: 0;
    color: var(--text-secondary);
    font: var(--font-caption);
    font-weight: 600;
  }
  & > legend {
    margin-bottom: 6px;
  }
  &.number input {
    font: var(--font-number-small);
    font-variant-numeric: tabular-nums;
  }
}
.field-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
}

.error {
  color: var(--danger);
  font: var(--font-caption);
  font-weight: 600;
}
:is(.error, .caption):empty {
  display: none;
}

.search {
  position: relative;
  flex: 1 1 260px;
  & .icon {
    position: absolute;
    top: 12px;
    left: 14px;
    color: var(--text-secondary);
  }
  & input[type='search'] {
    padding-left: 42px;
  }
}

.segmented {
  display: flex;
  flex: 0 1 330px;
  border-radius: var(--radius-small);
  background: var(--inset);
  & a {
    display: grid;
    flex: 1;
    place-items: center;
    min-height: var(--touch-target);
    border: 3px solid transparent;
    border-radius: inherit;
    color: var(--text-secondary);
    font: var(--font-control);
    text-decoration: none;
    white-space: nowrap;
  }
  & a[aria-current] {
    background: var(--selection) padding-box;
    color: var(--text);
  }
}

progress {
  width: 100%;
  accent-color: var(--accent);
}

@media (width < 640px) {
  .segmented {
    flex-grow: 1;
  }
}
