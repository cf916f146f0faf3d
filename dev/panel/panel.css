.dev-panel > aside {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
  padding: 16px;
  overflow-y: auto;
  background: #0d0e22;
  color: #f4f3ff;
  color-scheme: dark;
  font:
    14px/1.35 Nunito_600SemiBold,
    sans-serif;
  scrollbar-color: #45487a transparent;
  scrollbar-width: thin;
}

.framed .dev-panel > aside {
  position: static;
  width: 380px;
  height: min(864px, 100vh - 24px);
  padding: 0;
  background: none;
}

.dev-panel header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.dev-panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  padding: 16px;
  border: 1px solid #2b2f5a;
  border-radius: 20px;
  background: #14162e;
}

.dev-panel :is(h1, h2, strong, button) {
  margin: 0;
  font-family: Nunito_800ExtraBold, sans-serif;
  font-weight: normal;
}

.dev-panel h1 {
  font-size: 22px;
}

.dev-panel h2 {
  color: #b69cff;
  font-size: 15px;
}

.dev-panel p {
  margin: 0;
  color: #a6a8d0;
  font-size: 13px;
  white-space: pre-line;
}

.dev-panel p strong {
  color: #f4f3ff;
}

.dev-panel [role='alert'] {
  color: #ff7a85;
}

.dev-panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.dev-panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.dev-panel .buttons > button {
  flex: auto;
}

.dev-panel button {
  flex: none;
  min-height: 36px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: #262a52;
  color: inherit;
  font-size: 13px;
  cursor: pointer;
}

.dev-panel button:hover:enabled {
  filter: brightness(1.15);
}

.dev-panel button:is(.primary, [aria-pressed='true']) {
  background: #b69cff;
  color: #0b0a20;
}

.dev-panel button:disabled {
  background: #1e2142;
  color: #8588b5;
  cursor: default;
}
