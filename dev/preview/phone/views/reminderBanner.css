.reminder-banners {
  position: fixed;
  inset: 6px 8px auto;
  z-index: 10000;
  display: grid;
}

/* The newest banner covers the earlier ones. */
.reminder-banners > div {
  display: flex;
  grid-area: 1 / 1;
  border-radius: 18px;
  background: #3a3e44;
}

.reminder-banners button {
  padding: 10px 16px;
  border: 0;
  background: none;
  color: white;
  font: 14px/1.4 var(--regular-font);
  text-align: left;
  cursor: pointer;
}

.reminder-banners button:first-child {
  flex: 1;
}

.reminder-banners strong {
  display: block;
  font: 14px/1.4 var(--bold-font);
}
