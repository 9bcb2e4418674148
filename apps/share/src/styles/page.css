* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--color-link);
  outline-offset: 2px;
}

html {
  color-scheme: light dark;
  background: var(--color-page);
  -webkit-text-size-adjust: 100%;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 1280px;
  min-height: 100vh;
  min-height: 100svh;
  margin: 0 auto;
  color: var(--color-text);
  font: var(--font-lead);
  -webkit-tap-highlight-color: transparent;
}

body::before {
  content: '';
  position: fixed;
  inset: 0;
  z-index: -1;
  background: var(--color-backdrop);
}

header {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-snug) var(--space-section);
  padding: var(--space-gutter);
}
header .button {
  flex-wrap: wrap;
  row-gap: 0;
  text-align: center;
  margin-top: var(--space-snug);
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
}
h1 {
  font: var(--font-title);
  /* Large already, so it grows less with the reader's text size. */
  font-size: min(1.625rem, 11vw);
  line-height: 1.23;
  overflow-wrap: break-word;
}

footer {
  padding: var(--space-section) var(--space-gutter);
  color: var(--color-text-secondary);
  font: var(--font-body);
  text-align: center;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.sender {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: var(--space-snug);
  margin-bottom: var(--space-snug);
  color: var(--color-text-secondary);
  font: var(--font-row);
}
.mark {
  width: 28px;
  height: 28px;
}
.facts {
  display: grid;
  color: var(--color-text-secondary);
}

.expiry {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--color-text-secondary);
  font: var(--font-row);
  font-weight: 400;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-snug);
  min-height: var(--size-control);
  padding: var(--space-tight) var(--space-gutter);
  border-radius: var(--radius-control);
  background: var(--color-button);
  color: var(--color-button-label);
  font: var(--font-heading);
  text-decoration: none;
}
.button + .expiry {
  justify-content: center;
}
.button small {
  font-size: 0.875em;
  font-weight: 400;
  white-space: nowrap;
}
.button.quiet {
  background: var(--color-link-tint);
  color: var(--color-link);
}
a:active,
button:active {
  opacity: 0.7;
}

.notice {
  display: grid;
  justify-items: center;
  gap: var(--space-gap);
  max-width: 26rem;
  margin: auto;
  padding: var(--space-section);
  text-align: center;
}
.notice h2 {
  font: var(--font-section);
}
.notice p {
  color: var(--color-text-secondary);
}

.icon-tile {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  margin-bottom: var(--space-snug);
  border-radius: var(--radius-dialog);
  background: var(--color-link-tint);
  color: var(--color-link);
  font-size: 28px;
}

@media (min-width: 720px) {
  header {
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
    padding-block: var(--space-section) var(--space-gutter);
  }
  header h1 {
    font-size: 2.125rem;
    line-height: 1.2;
  }
  header .button {
    grid-area: 2 / 2;
    margin: 0;
  }
  .facts {
    display: flex;
    flex-wrap: wrap;
    column-gap: var(--space-gutter);
  }
  .expiry {
    grid-area: 3 / 2;
  }
  main {
    padding-inline: var(--space-gutter);
  }
}
