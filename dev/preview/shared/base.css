:root {
  --ink: #111111;
  --sage: #a6cfa1;
  --forest: #37613c;
  --mint: #e9f4e4;
  --cream: #fffcec;
  --mist: #f2f2f2;
  --muted: #5a5f5a;
  --line: #d9ddd5;
  --red: #c62828;
  --red-tint: #ffeaea;
  --regular-font:
    NotoSans-Regular, NotoSansDevanagari-Regular, NotoSansTelugu-Regular,
    sans-serif;
  --bold-font:
    NotoSans-ExtraBold, NotoSansDevanagari-ExtraBold, NotoSansTelugu-ExtraBold,
    sans-serif;
}

/* A sheet waits for `animationend`, so animations are shortened and not removed. */
@media (prefers-reduced-motion: reduce) {
  * {
    animation-duration: 1ms !important;
    animation-iteration-count: 1 !important;
    transition-duration: 0s !important;
    caret-animation: manual;
  }
}
