.phone {
  display: flex;
  flex: 0 0 406px;
  flex-direction: column;
  gap: 10px;
}

.people {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 4px;
}

.people button {
  min-height: 30px;
  padding: 4px 10px;
  font-size: 13px;
}

.people .fresh-install {
  border: 1px dashed var(--muted);
  background: none;
}

.bezel {
  position: relative;
  display: flex;
  flex: 0 1 896px;
  flex-direction: column;
  min-height: 560px;
  padding: 0 8px 8px;
  border-radius: 34px;
  background: #2b2f2b;
  box-shadow: 0 6px 16px rgb(17 17 17 / 20%);
}

.bezel iframe {
  flex: 1;
  width: 390px;
  border: 0;
  border-radius: 12px 12px 26px 26px;
  background: white;
}

.status-bar {
  display: flex;
  flex: 0 0 44px;
  align-items: center;
  gap: 6px;
  padding: 0 10px 0 18px;
  color: white;
  font-size: 13px;
}

.status-bar > :is(button, select) {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 28px;
  padding: 2px 10px;
  border-color: transparent;
  background: #444a44;
}

.status-bar > select {
  margin-right: auto;
  padding-inline: 4px;
  background: #2b2f2b;
}

.status-bar > [aria-checked='true'] {
  background: #ffefc7;
  color: #7a4a00;
}

.notification-shade {
  position: absolute;
  inset: 44px 8px auto;
  display: grid;
  max-height: 70%;
  overflow-y: auto;
  filter: drop-shadow(0 4px 10px rgb(0 0 0 / 35%));
}

.notification-shade button {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 6px 6px 0;
  padding: 10px 12px;
  border-radius: 18px;
  color: var(--ink);
  text-align: left;
  white-space: normal;
}

.notification-shade strong {
  display: block;
}
