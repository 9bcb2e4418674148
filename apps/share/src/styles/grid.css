.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(100px, 26vw, 180px), 1fr));
  gap: var(--space-hair);
}

.tile {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-tight);
  overflow: hidden;
  aspect-ratio: 1;
  border-radius: var(--radius-thumbnail);
  background: var(--color-divider);
  color: var(--color-text-secondary);
  text-decoration: none;
  contain: strict;
}
.tile:focus-visible {
  z-index: 1;
  outline-offset: 0;
}
.tile img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.tile > .icon {
  font-size: 22px;
}
.tile .name {
  padding-inline: var(--space-snug);
  font: var(--font-label);
}
.name {
  overflow: hidden;
  max-width: 100%;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.length {
  position: absolute;
  right: var(--space-tight);
  bottom: var(--space-tight);
  display: flex;
  align-items: center;
  gap: var(--space-tight);
  padding: var(--space-hair) var(--space-snug);
  border-radius: var(--radius-pill);
  background: var(--on-photo-shade);
  color: var(--on-photo-text);
  font: var(--font-label);
  font-size: min(0.75rem, 16px);
  line-height: 1.33;
}
.length .icon {
  width: 1em;
  fill: currentColor;
}

.more {
  display: grid;
  justify-items: center;
  gap: var(--space-gap);
  padding: var(--space-gutter);
  text-align: center;
}

/* As anchors, they would stay in view while pages are added above them, until all were loaded. */
.more,
footer {
  overflow-anchor: none;
}
