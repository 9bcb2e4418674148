.pswp {
  --pswp-bg: var(--on-photo-stage);
  color: var(--on-photo-text);
  color-scheme: dark;
}
.pswp :focus-visible {
  outline-color: var(--on-photo-text);
}
.pswp__top-bar {
  top: var(--size-row);
}

/* Its words grow only so far, or it would cover a video's own controls. */
.bar {
  --font-heading: 600 min(1rem, 18px)/1.3 system-ui, sans-serif;
  --font-body: 400 min(0.8125rem, 16px)/1.4 system-ui, sans-serif;

  position: fixed;
  right: 0;
  left: 0;
  display: flex;
  align-items: center;
  gap: var(--space-snug);
  min-height: var(--size-row);
  padding: var(--space-snug);
  background: var(--on-photo-shade);
}
.controls {
  position: relative;
}
.bar.top {
  top: 0;
}
.bar.bottom {
  bottom: 0;
  justify-content: center;
}
.bar .button {
  flex: 0 1 20rem;
  padding-inline: var(--space-snug);
  line-height: 1.15;
  text-align: center;
}
.bar small {
  display: block;
}

.round {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-control);
  height: var(--size-control);
  padding: 0;
  border: 0;
  border-radius: var(--radius-pill);
  background: none;
  color: inherit;
  font-size: 22px;
  cursor: pointer;
}
.round:disabled {
  opacity: 0.3;
  cursor: default;
}

.caption {
  display: grid;
  flex: 1;
  min-width: 0;
}
.caption .day {
  font: var(--font-heading);
}
.caption .name,
.place {
  color: var(--on-photo-text-secondary);
  font: var(--font-body);
}
.place {
  padding-right: var(--space-snug);
  white-space: nowrap;
}

/* The player's own controls must lie between the bars. */
.stage {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  padding-block: calc(var(--size-row) + var(--space-tight));
}
.stage > * {
  grid-area: 1 / 1;
}
.stage video {
  width: 100%;
  height: 100%;
}

.note {
  z-index: 1;
  max-width: min(20rem, 86%);
  margin: auto;
  padding: var(--space-card);
  border-radius: var(--radius-card);
  background: var(--on-photo-shade);
  text-align: center;
}
.note:empty {
  display: none;
}

@media (max-width: 350px) {
  .bar .button .icon {
    display: none;
  }
}
