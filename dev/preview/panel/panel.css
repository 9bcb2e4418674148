@import '../font.css';

* {
  box-sizing: border-box;
  margin: 0;
}

.preview {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 52px;
  min-height: 100vh;
  padding: 28px 24px 20px;
  background: linear-gradient(135deg, var(--page), var(--inset));
  color: var(--text);
  font:
    14px/20px Roboto,
    sans-serif;

  @media (width < 860px) {
    flex-direction: column;
    align-items: center;
  }
}

.panel {
  display: flex;
  flex-wrap: wrap;
  gap: 14px;
  max-width: 780px;

  header {
    width: 100%;
  }
}

.column {
  display: grid;
  flex: 1 1 350px;
  align-content: start;
  gap: 14px;
}

h1 {
  font-size: 26px;
  line-height: 36px;
}
h2 {
  margin-bottom: 2px;
  font-size: 15px;
}
p,
small {
  color: var(--text-secondary);
}
a {
  color: var(--link);
}
code {
  font:
    13px/20px ui-monospace,
    monospace;
  overflow-wrap: anywhere;
  user-select: all;
}

[role='alert'] {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--danger-tint);
  color: var(--danger);
}

.card {
  display: grid;
  gap: 6px;
  padding: 16px 18px;
  border: 1px solid var(--divider);
  border-radius: 18px;
  background: var(--card);
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 30px;
}
.login {
  margin-top: 3px;
  padding-top: 9px;
  border-top: 1px solid var(--divider);
}

button {
  flex: none;
  height: 36px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: var(--link-tint);
  color: var(--link);
  font:
    600 13px Roboto,
    sans-serif;
  cursor: pointer;

  &.primary {
    background: var(--button);
    color: var(--button-label);
  }
  &:hover {
    filter: brightness(0.96);
  }
  &:disabled {
    opacity: 0.5;
    cursor: default;
  }
}

[role='switch'] {
  flex: none;
  width: 40px;
  height: 24px;
  border-radius: 12px;
  appearance: none;
  background: radial-gradient(circle, white 9px, transparent 10px) left / 24px no-repeat
    var(--input-outline);
  cursor: pointer;
  transition: background 0.15s;

  &:checked {
    background-color: var(--button);
    background-position: right;
  }
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 11px;
  background: var(--inset);
  font-size: 13px;

  label {
    padding: 4px 10px;
    border-radius: 8px;
  }
  label:has(:checked) {
    background: var(--card);
    box-shadow: 0 1px 3px #0003;
    color: var(--link);
  }
}

.drop {
  display: grid;
  margin-bottom: 6px;
  padding: 24px 12px;
  border: 1.5px dashed var(--input-outline);
  border-radius: 14px;
  color: var(--text-secondary);
  text-align: center;

  strong {
    color: var(--link);
  }
  &:hover {
    background: var(--link-tint);
  }
}

.drop,
.segments label {
  position: relative;

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
    cursor: pointer;
  }
  &:has(:focus-visible) {
    outline: 2px solid var(--link);
  }
}

.notice {
  display: grid;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--inset);

  progress {
    width: 100%;
    accent-color: var(--button);
  }
}
