@import '@xterm/xterm/css/xterm.css';

@font-face {
  font-family: 'JetBrains Mono';
  src: url('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: bold;
  src: url('@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf');
}

@font-face {
  font-family: 'Nerd Font Symbols';
  src: url('@azurity/pure-nerd-font/PureNerdFont.woff2');
}

body {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: clip;
  font-variant-ligatures: none;
  touch-action: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
  -webkit-touch-callout: none;
}

.screen,
.touch-surface,
.screen-text {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* The fit addon reserves 14px for a scrollbar; half of that on the left centres the grid. */
.screen {
  left: 7px;
  z-index: -1;
  height: calc(100% - 4px);
}

.screen .xterm .xterm-viewport {
  overflow: hidden;
  background: none;
}

/* xterm.js moves its unused text area with the cursor, which would cost a layout for each echo. */
.screen .xterm-helper-textarea {
  display: none;
}

/* An echo then lays out and paints one row. The selection's fill has z-index 1. */
.screen .xterm-rows > div {
  position: relative;
  z-index: 2;
  contain: strict;
}

.screen .scrollbar.vertical .slider {
  left: 2px !important;
  width: 3px !important;
  border-radius: 2px;
}

.screen-text {
  contain: strict;
  white-space: pre;
  color: transparent;
  pointer-events: none;
}

.screen-text > div {
  height: var(--row-height);
  contain: strict;
}

/* iOS zooms to a focused field whose font is smaller than 16px. */
.input-field {
  position: absolute;
  width: 1px;
  height: 1px;
  padding: 0;
  border: 0;
  font-size: 16px;
  white-space: pre;
  caret-color: transparent;
  opacity: 0;
  pointer-events: none;
}

.selection-handle {
  position: absolute;
  width: 44px;
  height: 44px;
  margin: -22px;
  background: radial-gradient(circle, var(--handle-color) 7px, transparent 8px);
}
