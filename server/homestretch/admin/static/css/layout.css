* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
html {
  scroll-padding-top: 180px;
}
body {
  background: var(--background);
  color: var(--text);
  font: var(--font-body);
  overflow-wrap: anywhere;
}
h1 {
  font: var(--font-title);
  letter-spacing: -0.025em;
}
h2,
h3 {
  font: var(--font-subheading);
  letter-spacing: -0.01em;
}
a {
  color: inherit;
}
strong {
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.caption {
  color: var(--text-secondary);
  font: var(--font-caption);
}
.label {
  color: var(--text-secondary);
  font: var(--font-label);
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.skip-link:not(:focus) {
  translate: 0 -100px;
}
.skip-link.button {
  position: absolute;
  top: 8px;
  left: 8px;
  z-index: 3;
}

.top-bar,
main {
  max-width: 1280px;
  margin-inline: auto;
  padding-inline: clamp(16px, 3vw, 32px);
}
main {
  padding-bottom: 64px;
}
.top-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: 12px;
  min-height: 88px;
  padding-block: 16px;
}

.brand {
  display: flex;
  align-items: center;
  justify-self: start;
  gap: 8px;
  font: var(--font-heading);
  letter-spacing: -0.02em;
  text-decoration: none;
  white-space: nowrap;
  & .icon {
    width: 32px;
    height: 32px;
    color: var(--accent);
  }
  & span {
    color: var(--text-secondary);
    font-weight: 400;
  }
}

.tabs {
  display: flex;
  padding: 4px;
  border: 1px solid var(--separator);
  border-radius: var(--radius-pill);
  background: var(--card);
  & a {
    display: flex;
    flex: 1;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: var(--touch-target);
    padding-inline: clamp(8px, 2vw, 20px);
    border-radius: inherit;
    color: var(--text-secondary);
    font: var(--font-control);
    text-decoration: none;
    white-space: nowrap;
  }
  & a:hover {
    color: var(--text);
  }
  & a[aria-current] {
    background: var(--highlight);
    color: var(--accent);
  }
}

.account {
  display: flex;
  align-items: center;
  justify-self: end;
  gap: 12px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 16px;
  padding-block: 16px;
  & .count {
    margin-left: 4px;
    color: var(--text-secondary);
    font: var(--font-number);
    letter-spacing: 0;
  }
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-bottom: 20px;
}

.banner {
  display: flex;
  gap: 12px;
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: var(--radius-small);
  background: color-mix(in srgb, var(--tone) 14%, var(--card));
  font: var(--font-control);
  & .icon {
    color: var(--tone);
  }
  &.success {
    --tone: var(--success);
  }
  &.danger {
    --tone: var(--danger);
  }
}

.state {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding-block: 96px;
  text-align: center;
  & > .icon {
    width: 72px;
    height: 72px;
    padding: 20px;
    border-radius: 50%;
    background: var(--inset);
    color: var(--accent);
  }
  & :is(h1, h2) {
    font: var(--font-heading);
  }
  & p {
    margin-bottom: 8px;
    color: var(--text-secondary);
  }
}

.sign-in {
  max-width: 400px;
  margin: 8vh auto 0;
  & img {
    width: 100%;
    height: auto;
    margin-bottom: 16px;
  }
  & > p {
    margin-block: -8px 8px;
    color: var(--text-secondary);
  }
  & strong {
    color: var(--text);
  }
  & :is(input, .primary) {
    min-height: 52px;
  }
  & .code input {
    font: var(--font-number);
    letter-spacing: 0.3em;
    text-align: center;
  }
  & .actions {
    justify-content: space-between;
  }
}

@media (width < 960px) {
  .top-bar {
    grid-template-columns: 1fr auto;
  }
  .tabs {
    grid-area: 2 / 1 / auto / -1;
  }
  .page-header .button {
    padding-inline: 16px;
  }
  .account .caption,
  .brand span {
    display: none;
  }
}
