/** Less than this is a click or a tap. */
const SLOP = 8;
const RESISTANCE = 0.5;

interface PullListeners {
  onPull(distance: number): void;
  onRelease(distance: number): void;
}

function heightOf(event: MouseEvent | TouchEvent): number {
  return "touches" in event ? (event.touches[0]?.clientY ?? 0) : event.clientY;
}

/** Follows a mouse or finger that drags a browser's scroller down from its top. */
export function watchPull(scroller: HTMLElement, listeners: PullListeners): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal, capture: true };
  let start: number | null = null;
  let distance = 0;

  function begin(event: MouseEvent | TouchEvent): void {
    const isMainButton = !("button" in event) || event.button === 0;
    start = isMainButton && scroller.scrollTop <= 0 ? heightOf(event) : null;
    distance = 0;
  }

  function move(event: MouseEvent | TouchEvent): void {
    if (start === null) return;
    distance = Math.max(0, heightOf(event) - start - SLOP) * RESISTANCE;
    if (distance > 0) {
      if (event.cancelable) event.preventDefault();
      getSelection()?.removeAllRanges();
    }
    listeners.onPull(distance);
  }

  function end(): void {
    if (start === null) return;
    start = null;
    listeners.onRelease(distance);
  }

  // Letting go of the mouse would otherwise open the row that was dragged.
  function swallowClick(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    if (distance > 0 && isFromPointer) event.stopPropagation();
  }

  scroller.addEventListener("mousedown", begin, options);
  window.addEventListener("mousemove", move, options);
  window.addEventListener("mouseup", end, options);
  scroller.addEventListener("touchstart", begin, { ...options, passive: true });
  scroller.addEventListener("touchmove", move, { ...options, passive: false });
  scroller.addEventListener("touchend", end, options);
  scroller.addEventListener("touchcancel", end, options);
  scroller.addEventListener("click", swallowClick, options);
  return () => watching.abort();
}
