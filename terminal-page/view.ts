import type { ITerminalOptions } from '@xterm/xterm';
import { clamp, isEqual } from 'es-toolkit';
import type { ViewState } from '../src/services/terminal/pageMessages';
import { DEFAULT_FONT_SIZE, MAX_FONT_SIZE, MIN_FONT_SIZE } from '../src/types/host.types';
import { appendElement } from './appendElement';
import { postToApp } from './bridge';
import { cleanSelectedText, findLink, readRange } from './bufferText';
import type { Emulator } from './emulator';
import { addGestureListeners } from './gestures';
import type { Point } from './gridGeometry';
import { getCellIndex } from './gridGeometry';
import { createLayout } from './layout';
import { createScreenText } from './screenText';
import { createScroller } from './scroller';
import { createSelection } from './selection';

export type View = ReturnType<typeof createView>;

/** Shows `emulator` and makes it respond to touch, until `dispose` is called. */
export function createView(
  emulator: Emulator,
  options: ITerminalOptions,
  showKeyboard: () => void,
) {
  const { terminal, container } = emulator;
  container.hidden = false;
  terminal.options = options;
  terminal.open(container);

  const surface = appendElement('div', 'touch-surface');
  const layout = createLayout(emulator);
  const scroller = createScroller(emulator);
  const screenText = createScreenText(terminal);
  const selection = createSelection(terminal);
  let viewState: ViewState | undefined;
  let pinchStartFontSize: number | undefined;

  function handleScreenChange(): void {
    const { viewportY, baseY } = terminal.buffer.active;
    const state = { hasSelection: terminal.hasSelection(), isScrolledBack: viewportY < baseY };
    if (!isEqual(state, viewState)) {
      viewState = state;
      postToApp({ type: 'viewState', state });
    }
    selection.updateHandles();
  }

  function getFontSize(): number {
    return terminal.options.fontSize ?? DEFAULT_FONT_SIZE;
  }

  function setFontSize(fontSize: number): void {
    terminal.options.fontSize = clamp(Math.round(fontSize), MIN_FONT_SIZE, MAX_FONT_SIZE);
  }

  function saveFontSize(): void {
    pinchStartFontSize = undefined;
    postToApp({ type: 'fontSize', fontSize: getFontSize() });
  }

  /** xterm.js reports the click to a program that reads the mouse, or activates an OSC 8 link. */
  function forwardClick({ clientX, clientY }: Point): void {
    const types = ['mousemove', 'mousedown', 'mouseup'];
    emulator.forwardMouseEvents(
      types.map((type) => new MouseEvent(type, { clientX, clientY, bubbles: true })),
    );
  }

  function handleTap(point: Point): void {
    const url = findLink(terminal, getCellIndex(terminal, point));
    if (terminal.hasSelection()) {
      terminal.clearSelection();
    } else if (url) {
      postToApp({ type: 'link', url });
    } else {
      showKeyboard();
      forwardClick(point);
    }
  }

  addGestureListeners(surface, {
    onTouchStart: scroller.stopMomentum,
    onTap: handleTap,
    onLongPress: (point) => selection.selectWord(point),
    onMouseDragStart: selection.startSelection,
    onDrag: selection.extendSelection,
    onPan: scroller.scrollByPixels,
    onFling: scroller.startMomentum,
    onPinch(scale) {
      pinchStartFontSize ??= getFontSize();
      setFontSize(pinchStartFontSize * scale);
    },
    onPinchEnd: saveFontSize,
  });
  const subscriptions = [
    terminal.onRender(handleScreenChange),
    terminal.onSelectionChange(handleScreenChange),
  ];
  handleScreenChange();

  return {
    emulator,
    selectScreen: () => selection.selectScreen(),
    applyOptions(newOptions: ITerminalOptions): void {
      terminal.options = newOptions;
      layout.scheduleFit();
    },
    changeFontSize(difference: number): void {
      setFontSize(getFontSize() + difference);
      saveFontSize();
    },
    copySelection(): void {
      const position = terminal.getSelectionPosition();
      const text = cleanSelectedText(
        position ? readRange(terminal, position) : '',
        emulator.multiplexerKind,
      );
      if (text !== '') {
        postToApp({ type: 'copy', text });
      }
      terminal.clearSelection();
    },
    showCursorRow(): void {
      scroller.stopMomentum();
      // As after a key of its own, xterm.js scrolls down, deselects and parses the echo at once.
      terminal.input('');
    },
    dispose(): void {
      scroller.stopMomentum();
      [...subscriptions, layout, screenText, selection].forEach((part) => part.dispose());
      surface.remove();
      container.hidden = true;
    },
  };
}
