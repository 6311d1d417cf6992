.editor {
  &:not([data-unsaved]) .unsaved-note,
  &[data-unsaved] .banner.success {
    display: none;
  }
  &[data-kind='machine'] [data-only='strength'],
  &[data-kind='strength'] [data-only='machine'],
  &[data-kind='strength'] .seasons [data-action='add'] {
    display: none;
  }
}

.editor-header {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flow-root;
  background: var(--background);
}
.editor-title {
  flex: 1 1 200px;
  & h1 {
    font: var(--font-heading);
  }
}

.editor-columns {
  /* The preview is as wide as a phone. */
  display: grid;
  grid-template-columns: minmax(0, 1fr) 376px;
  align-items: start;
  gap: 24px;
  margin-bottom: 16px;
  & aside {
    position: sticky;
    top: 148px;
  }
  /* Above a full-width section, both columns end on one line. */
  &:has(+ section) {
    align-items: stretch;
    & aside {
      position: static;
      display: grid;
    }
    & > .stack {
      align-content: stretch;
    }
  }
}

.editor video {
  width: 100%;
  max-width: 480px;
  aspect-ratio: 16 / 9;
  border-radius: var(--radius-small);
  background: var(--inset);
}

.row-list {
  display: grid;
  gap: 12px;
  & > button {
    justify-self: start;
  }
}
[data-rows] {
  display: grid;
  gap: 8px;
  &:not(:has(.row)) {
    display: none;
  }
}
.row {
  display: grid;
  align-items: start;
  gap: 8px;
}
.row > .error {
  grid-column: 1 / -1;
  margin-block: -4px 4px;
}
.row-actions {
  display: flex;
  justify-content: end;
}

.segment-row {
  grid-template-columns: 96px minmax(0, 1fr) minmax(0, 1.1fr) auto;
}
.season-row {
  grid-template-columns: minmax(0, 1fr) 160px 160px auto;
}
.targets {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  &.strength {
    grid-template-columns: 1fr 72px;
  }
}

/* The labels of the first row head the columns. Those of later rows remain for screen readers. */
@media (width >= 720px) {
  .row:not(:first-child) .field > label {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
  }
  :is(.segment-row, .season-row):first-child .row-actions {
    margin-top: 24px;
  }
}

@media (width < 1160px) {
  .editor-columns {
    grid-template-columns: minmax(0, 1fr);
    & aside {
      position: static;
      max-width: 376px;
    }
  }
}

@media (width < 720px) {
  :is(.segment-row, .season-row) {
    padding-top: 12px;
    border-top: 1px solid var(--separator);
  }
  .segment-row {
    grid-template-columns: 80px minmax(0, 1fr) auto;
  }
  .season-row {
    grid-template-columns: minmax(0, 1fr);
  }
  .targets {
    grid-column: 1 / 3;
  }
  .segment-row .row-actions {
    grid-area: 1 / 3 / 3;
    flex-direction: column;
    justify-content: space-around;
    align-self: stretch;
  }
  .editor-header {
    position: static;
  }
  .editor-header .actions {
    flex: 1 1 100%;
    & .button {
      flex: 1;
    }
  }
}
