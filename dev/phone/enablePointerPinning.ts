import { colors } from '../../src/ui/theme';

/** Above the IDs that the browser gives to real pointers. */
const FIRST_PINNED_POINTER_ID = 1000;
const MARKER_DIAMETER_PX = 28;

/** A synthetic touch. The element is both its visible marker and the target of its events. */
class PinnedPointer extends HTMLElement {
  pointerId = 0;
  private position = { clientX: 0, clientY: 0 };

  dispatchAt(type: 'pointerdown' | 'pointermove', { clientX, clientY }: PointerEvent): void {
    this.position = { clientX, clientY };
    this.style.left = `${clientX}px`;
    this.style.top = `${clientY}px`;
    this.dispatchPointerEvent(type);
  }

  release(): void {
    this.dispatchPointerEvent('pointerup');
    this.remove();
  }

  // A gesture captures its pointer on the event's target, and the browser throws for a synthetic pointer ID.
  override setPointerCapture(): void {}
  override releasePointerCapture(): void {}

  private dispatchPointerEvent(type: string): void {
    const { pointerId, position } = this;
    this.dispatchEvent(
      new PointerEvent(type, { ...position, pointerId, pointerType: 'touch', bubbles: true }),
    );
  }
}

function createPinnedPointer(pointerId: number): PinnedPointer {
  const pointer = new PinnedPointer();
  pointer.pointerId = pointerId;
  Object.assign(pointer.style, {
    position: 'fixed',
    width: `${MARKER_DIAMETER_PX}px`,
    height: `${MARKER_DIAMETER_PX}px`,
    translate: '-50% -50%',
    border: `2px solid ${colors.text}`,
    borderRadius: '50%',
    background: colors.ripple,
    pointerEvents: 'none',
  });
  return pointer;
}

/** Multi-touch for a mouse: while Shift is held, each click or drag stays down as a touch of its own. */
export function enablePointerPinning(): void {
  customElements.define('pinned-pointer', PinnedPointer);
  const pinnedPointers: PinnedPointer[] = [];
  let draggedPointer: PinnedPointer | null = null;

  function releaseAll(): void {
    for (const pointer of pinnedPointers.splice(0)) pointer.release();
    draggedPointer = null;
  }

  function handlePointerDown(event: PointerEvent): void {
    if (event.pointerType !== 'mouse' || !event.shiftKey || !(event.target instanceof Element)) return;
    event.stopPropagation();
    draggedPointer = createPinnedPointer(FIRST_PINNED_POINTER_ID + pinnedPointers.length);
    pinnedPointers.push(draggedPointer);
    event.target.closest('div')?.append(draggedPointer);
    draggedPointer.dispatchAt('pointerdown', event);
  }

  function handlePointerMove(event: PointerEvent): void {
    if (event.pointerType !== 'mouse' || !draggedPointer) return;
    event.stopPropagation();
    draggedPointer.dispatchAt('pointermove', event);
  }

  function handlePointerUp(event: PointerEvent): void {
    if (event.pointerType !== 'mouse' || !draggedPointer) return;
    event.stopPropagation();
    draggedPointer = null;
  }

  window.addEventListener('pointerdown', handlePointerDown, { capture: true });
  window.addEventListener('pointermove', handlePointerMove, { capture: true });
  window.addEventListener('pointerup', handlePointerUp, { capture: true });
  window.addEventListener('blur', releaseAll);
  window.addEventListener('keyup', ({ key }) => {
    if (key === 'Shift') releaseAll();
  });
}
