import type { Point } from './gridGeometry';

const LONG_PRESS_DELAY_MS = 450;
const TOUCH_SLOP_PX = 8;
const VELOCITY_WINDOW_MS = 100;

interface GestureHandlers {
  /** Returns true if the touch only stops a fling, and so is not a tap. */
  onTouchStart: () => boolean;
  onTap: (point: Point) => void;
  onLongPress: (point: Point) => void;
  onMouseDragStart: (point: Point) => void;
  /** Follows `onLongPress` or `onMouseDragStart`. */
  onDrag: (point: Point) => void;
  onPan: (distancePx: number, origin: Point) => void;
  onFling: (velocityPxPerMs: number, origin: Point) => void;
  /** `scale` is relative to the start of the pinch. */
  onPinch: (scale: number) => void;
  onPinchEnd: () => void;
}

type Gesture =
  | { kind: 'none' | 'tap' | 'drag' }
  | { kind: 'press'; origin: PointerEvent; canTap: boolean }
  | { kind: 'pan'; origin: PointerEvent; samples: PointerEvent[] }
  | { kind: 'pinch'; startSpanPx: number };

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY);
}

/** Also keeps the last sample before the window, because a busy page gets few move events. */
function getRecentSamples(samples: PointerEvent[], event: PointerEvent): PointerEvent[] {
  const windowStartMs = event.timeStamp - VELOCITY_WINDOW_MS;
  return samples.filter(
    (_sample, index) => (samples[index + 1] ?? event).timeStamp > windowStartMs,
  );
}

function getReleaseVelocity(samples: PointerEvent[], release: PointerEvent): number {
  const [oldest = release] = getRecentSamples(samples, release);
  return (oldest.clientY - release.clientY) / Math.max(1, release.timeStamp - oldest.timeStamp);
}

export function addGestureListeners(surface: HTMLElement, handlers: GestureHandlers): void {
  const pointersById = new Map<number, Point>();
  let gesture: Gesture = { kind: 'none' };
  let longPressTimer: number | undefined;

  function getPointerSpan(): number {
    const [first, second] = pointersById.values();
    return first && second ? Math.max(1, getDistance(first, second)) : 1;
  }

  function handleLongPress(): void {
    if (gesture.kind === 'press' && surface.isConnected) {
      handlers.onLongPress(gesture.origin);
      gesture = { kind: 'drag' };
    }
  }

  function handlePointerDown(event: PointerEvent): void {
    surface.setPointerCapture(event.pointerId);
    pointersById.set(event.pointerId, event);
    if (pointersById.size > 1) {
      gesture = { kind: 'pinch', startSpanPx: getPointerSpan() };
      return;
    }
    gesture = { kind: 'press', origin: event, canTap: !handlers.onTouchStart() };
    longPressTimer = window.setTimeout(handleLongPress, LONG_PRESS_DELAY_MS);
  }

  function startMovement(origin: PointerEvent): Gesture {
    if (origin.pointerType !== 'mouse') {
      return { kind: 'pan', origin, samples: [origin] };
    }
    handlers.onMouseDragStart(origin);
    return { kind: 'drag' };
  }

  function handlePointerMove(event: PointerEvent): void {
    const previousPoint = pointersById.get(event.pointerId);
    if (!previousPoint) {
      return;
    }
    pointersById.set(event.pointerId, event);
    if (gesture.kind === 'press' && getDistance(gesture.origin, event) > TOUCH_SLOP_PX) {
      gesture = startMovement(gesture.origin);
    }
    if (gesture.kind === 'pan') {
      gesture.samples = [...getRecentSamples(gesture.samples, event), event];
      handlers.onPan(previousPoint.clientY - event.clientY, gesture.origin);
    } else if (gesture.kind === 'drag') {
      handlers.onDrag(event);
    } else if (gesture.kind === 'pinch') {
      handlers.onPinch(getPointerSpan() / gesture.startSpanPx);
    }
  }

  function handlePointerEnd(event: PointerEvent): void {
    pointersById.delete(event.pointerId);
    clearTimeout(longPressTimer);
    if (gesture.kind === 'pan') {
      handlers.onFling(getReleaseVelocity(gesture.samples, event), gesture.origin);
    } else if (gesture.kind === 'pinch') {
      handlers.onPinchEnd();
    }
    gesture = { kind: gesture.kind === 'press' && gesture.canTap ? 'tap' : 'none' };
  }

  surface.addEventListener('pointerdown', handlePointerDown);
  surface.addEventListener('pointermove', handlePointerMove);
  surface.addEventListener('pointerup', handlePointerEnd);
  surface.addEventListener('pointercancel', handlePointerEnd);
  // The OS shows its keyboard only for a focus made during a click.
  surface.addEventListener('click', (event) => {
    if (gesture.kind === 'tap') {
      handlers.onTap(event);
    }
  });
  surface.addEventListener('wheel', (event) => handlers.onPan(event.deltaY, event), {
    passive: true,
  });
  // Their default actions take focus from the input field.
  surface.addEventListener('mousedown', (event) => event.preventDefault());
  surface.addEventListener('contextmenu', (event) => event.preventDefault());
}
