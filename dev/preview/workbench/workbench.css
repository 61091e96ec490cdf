.workbench {
  display: flex;
  flex: 1;
  justify-content: safe center;
  gap: clamp(16px, 2vw, 40px);
  padding: 16px;
  overflow: auto;
  background: #dde2d9;
  color: var(--ink);
  font: 14px/1.5 var(--regular-font);
}

.workbench,
.workbench * {
  box-sizing: border-box;
}

:where(.workbench) :where(h1, h2, h3, p, ol) {
  margin: 0;
  padding: 0;
}

:where(.workbench) :where(h1, h2, h3, strong, mark, time) {
  font: 1em/1.4 var(--bold-font);
}

:where(.workbench) :where(a, button, select) {
  min-height: 34px;
  padding: 6px 12px;
  border: 1px solid var(--line);
  border-radius: 17px;
  background: white;
  color: inherit;
  font: inherit;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.workbench :is(a, button):hover {
  border-color: var(--forest);
}

.workbench :is(a, button):active,
.workbench button:disabled {
  opacity: 0.6;
}

.workbench [aria-pressed='true'] {
  border-color: var(--ink);
  background: var(--ink);
  color: white;
}

.workbench .primary {
  border-color: var(--sage);
  background: var(--sage);
  font-family: var(--bold-font);
}

.workbench .danger {
  border-color: var(--red);
  background: var(--red);
  color: white;
}

.workbench p[role='alert'] {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--red-tint);
  color: var(--red);
}

.workbench dialog {
  width: 380px;
  padding: 0;
  border: 0;
  background: none;
}

.workbench dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.controls {
  display: flex;
  flex: 0 1 420px;
  flex-direction: column;
  gap: 10px;
  min-width: 360px;
  max-height: 990px;
}

.controls header {
  display: flex;
  align-items: center;
  gap: 10px;
}

.controls h1 {
  flex: 1;
  font-size: 22px;
  line-height: 1.15;
}

.controls h1 span {
  display: block;
  font: 14px/1.3 var(--regular-font);
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px 16px 14px;
  border-radius: 22px;
  background: var(--cream);
}

.controls > .panel:last-child {
  flex: 1;
  min-height: 160px;
}

.panel h2 {
  flex: 1;
  font-size: 16px;
}

.panel > p,
.panel header > span {
  color: var(--muted);
}

.panel select {
  width: 100%;
  border-radius: 12px;
  text-overflow: ellipsis;
}

.button-row {
  display: flex;
  gap: 6px;
}

.button-row > * {
  flex: 1 1 auto;
  padding-inline: 6px;
  text-align: center;
}

.sms-list {
  display: grid;
  gap: 6px;
  overflow-y: auto;
  list-style: none;
}

.sms-list li {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--mint);
  overflow-wrap: anywhere;
}

.sms-list h3 {
  display: flex;
  justify-content: space-between;
  color: var(--forest);
  font-size: 13px;
}

.sms-list mark {
  padding: 0 4px;
  border-radius: 4px;
  background: var(--sage);
  user-select: all;
}
