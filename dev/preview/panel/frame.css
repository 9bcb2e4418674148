.phone-place {
  position: sticky;
  top: 28px;
  flex: none;
}

.phone {
  position: relative;
  isolation: isolate;
  overflow: hidden;
  border-radius: 46px;
  background: var(--page);
  box-shadow:
    0 0 0 9px #0b0e13,
    0 0 0 11px #566070,
    0 30px 70px #1c2f4d59;
  transform-origin: top left;

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }

  > div {
    position: absolute;
    pointer-events: none;
  }
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  inset: 10px 7% auto 12%;
  height: 32px;
  color: white;
  font-size: 16px;
  font-weight: 600;
  mix-blend-mode: difference;
}

.island {
  inset: 10px 35% auto;
  height: 32px;
  border-radius: 16px;
  background: black;
}

.home-bar {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
}

@media (width < 860px) {
  .phone-place {
    position: static;
  }
}
