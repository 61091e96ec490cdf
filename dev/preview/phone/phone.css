.phone-window {
  text-size-adjust: calc(var(--font-scale) * 100%);
}

/* react-native-web ignores `maxFontSizeMultiplier`, so the limits of the screen frame are repeated here. */
.phone-window :is(h1, h1 + [dir], [role='tab']) {
  text-size-adjust: calc(min(var(--font-scale), 1.3) * 100%);
}

/* Icons and avatars do not scale. */
.phone-window [aria-hidden='true'],
.system-sheet {
  text-size-adjust: 100%;
}

/* A phone's scroll indicators take no width. */
.phone-window * {
  scrollbar-width: none;
}

.system-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px 16px 16px;
  border: 0;
  border-radius: 22px 22px 0 0;
  background: #24272b;
  color: white;
  color-scheme: dark;
  font: 16px/1.5 var(--regular-font);
  text-align: center;
}

.system-sheet::backdrop {
  background: rgb(0 0 0 / 45%);
}

.system-sheet[open],
.system-sheet form {
  display: grid;
  gap: 10px;
}

.system-sheet :is(h2, p, blockquote) {
  margin: 0;
  overflow-wrap: anywhere;
}

.system-sheet h2 {
  font: 16px/1.5 var(--bold-font);
}

.system-sheet .dialled-number {
  font: 36px/1.6 var(--bold-font);
}

.system-sheet :is(a, button, input, blockquote) {
  padding: 12px 16px;
  border: 0;
  border-radius: 24px;
  background: #3a3e44;
  color: inherit;
  font: inherit;
  text-decoration: none;
}

.system-sheet :is(a, button) {
  cursor: pointer;
}

.system-sheet :is(blockquote, input, .file) {
  border-radius: 12px;
  background: #15171a;
  text-align: left;
  white-space: pre-wrap;
}

.system-sheet .primary {
  background: white;
  color: var(--ink);
}

.pdf-view {
  flex: 1 1 0;
  min-height: 0;
  overflow: auto;
  background: var(--line);
}

.pdf-page {
  margin-bottom: 8px;
  background: white;
}

.pdf-page canvas {
  display: block;
  width: 100%;
}
