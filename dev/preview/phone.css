@import './font.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* On a phone an icon keeps its size beside a long label. */
svg {
  flex-shrink: 0;
}

/* A page cannot set env(safe-area-inset-*), so whatever asks for them gets a phone's. */
.notch [style*='safe-area-inset-top'] {
  padding: 50px 0 24px !important;
}

.system-prompt {
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  font:
    16px/22px Roboto,
    sans-serif;
  text-align: center;

  &::backdrop {
    background: #0006;
  }

  p {
    margin: 20px 16px;
    font-weight: 600;
  }

  button {
    width: 100%;
    height: 46px;
    border: 0;
    border-top: 1px solid #8884;
    outline-offset: -4px;
    background: none;
    color: light-dark(#0a63d6, #6db6f7);
    font: inherit;
    cursor: pointer;
  }
}
