@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* The system's text size setting. Icons are aria-hidden glyphs, and do not scale on a phone either. */
#root [dir='auto']:not([aria-hidden='true'], input, textarea),
[aria-modal] [dir='auto']:not([aria-hidden='true'], input, textarea) {
  zoom: var(--text-scale);
}

/* react-native-web ignores the `maxFontSizeMultiplier` of a toolbar's text. */
[role='toolbar'] {
  --text-scale: var(--bar-text-scale);
}

input,
textarea,
select {
  font-size: calc(16px * var(--text-scale)) !important;
}

.fill-parent {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.system-browser {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  color-scheme: light dark;
  background: Canvas;
  color: CanvasText;
  font: 15px system-ui;
}

.system-browser header {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  border-bottom: 1px solid #8492a655;
}

.system-browser button {
  justify-self: start;
  padding: 14px 16px;
  border: 0;
  background: none;
  color: light-dark(#2463eb, #61a6fa);
  font: inherit;
}

.system-browser iframe {
  flex: 1;
  border: 0;
}

.system-notice {
  position: fixed;
  inset: 12px 12px auto;
  z-index: 10000;
  padding: 12px 16px;
  border-radius: 12px;
  background: #1d283a;
  color: #fff;
  font: 14px system-ui;
  pointer-events: none;
}

/* The delay hides the notice during a reload, when the previous page releases the lock at once. */
.lock-notice {
  margin: auto 32px;
  color: #5c6b7f;
  font: 15px system-ui;
  text-align: center;
  animation: reveal 0s 1s backwards;
}

@keyframes reveal {
  from {
    opacity: 0;
  }
}
