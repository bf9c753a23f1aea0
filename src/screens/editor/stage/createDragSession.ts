import type { TouchPhase, TouchPoint } from '../../../input/types';
import type { ElementType } from '../../../model/bindings';
import { findGuides, type Guide } from '../../../model/editing/snapping';
import { getNeighborRects, moveElement, resizeElement } from '../../../model/editing/transforms';
import { convertFrameToRect } from '../../../model/geometry';
import type { LayoutElement } from '../../../model/layout';
import { getCenter, getDistance, type Point } from '../../../model/shapes';

import { findTouchTarget, type StageGeometry, type TouchTarget } from './stageGeometry';

/** A touch that stays within this distance is a tap. */
const TOUCH_SLOP_DP = 6;

/** The selected or dragged control, which is drawn above the others. */
export type ActiveControl = {
  element: LayoutElement;
  guides: readonly Guide[];
  /** Dragged from the palette and not over the canvas, so a release does not add it. */
  isOffCanvas: boolean;
};

export type DragContext = {
  geometry: StageGeometry;
  elements: readonly LayoutElement[];
  selectedElement: LayoutElement | undefined;
  /** Returns null when the layout is full. */
  prepareElement(type: ElementType): LayoutElement | null;
  /** The only call that a move makes, besides `playHaptic`. */
  showActiveControl(control: ActiveControl | null): void;
  playHaptic(): void;
  onSelect(elementId: string | null): void;
  onAdd(element: LayoutElement): void;
  onFrameChange(element: LayoutElement): void;
};

export type DragSession = {
  setContext(context: DragContext): void;
  handleTouches(phase: TouchPhase, touches: readonly TouchPoint[]): void;
};

type Drag = {
  start: TouchPoint;
  target: Exclude<TouchTarget, { kind: 'background' }>;
  /** As it was at `start`. */
  element: LayoutElement;
  /** Null until the touch leaves the slop. */
  preview: ActiveControl | null;
};

function getIdleControl(element: LayoutElement | undefined): ActiveControl | null {
  return element ? { element, guides: [], isOffCanvas: false } : null;
}

function getPreview({ start, target, element }: Drag, touch: Point, context: DragContext): ActiveControl {
  const { geometry, elements } = context;
  const isNew = target.kind === 'palette';
  const origin = isNew ? getCenter(convertFrameToRect(element, geometry.canvas)) : start;
  const deltaX = touch.x - origin.x;
  const deltaY = touch.y - origin.y;

  if (isNew && (touch.y >= geometry.palette.y || touch.x > geometry.bounds.width)) {
    const x = element.x + deltaX / geometry.canvas.width;
    const y = element.y + deltaY / geometry.canvas.height;
    return { element: { ...element, x, y }, guides: [], isOffCanvas: true };
  }

  const offset = { x: deltaX / geometry.scale, y: deltaY / geometry.scale };
  const editedElement =
    target.kind === 'handle'
      ? resizeElement(element, target.corner, offset, elements)
      : moveElement(element, offset, elements);
  const guides = findGuides(convertFrameToRect(editedElement), getNeighborRects(element, elements));
  return { element: editedElement, guides, isOffCanvas: false };
}

/** Turns the first pointer on the stage into at most one edit, which it reports on release. */
export function createDragSession(): DragSession {
  let currentContext: DragContext | null = null;
  let currentDrag: Drag | null = null;

  function startDrag(touch: TouchPoint, context: DragContext): Drag | null {
    const target = findTouchTarget(touch, context.geometry, context.elements, context.selectedElement);
    if (target.kind === 'palette') {
      const element = context.prepareElement(target.type);
      return element && { start: touch, target, element, preview: null };
    }
    context.onSelect(target.kind === 'background' ? null : target.element.id);
    return target.kind === 'background'
      ? null
      : { start: touch, target, element: target.element, preview: null };
  }

  function updateDrag(drag: Drag, touch: Point, context: DragContext): void {
    const previousPreview = drag.preview;
    if (!previousPreview && getDistance(touch, drag.start) <= TOUCH_SLOP_DP) return;
    drag.preview = getPreview(drag, touch, context);
    // The new control replaces the selected one as the active control.
    if (!previousPreview && drag.target.kind === 'palette') context.onSelect(null);
    if (previousPreview && drag.preview.guides.length > previousPreview.guides.length) context.playHaptic();
    context.showActiveControl(drag.preview);
  }

  function finishDrag({ target, element, preview }: Drag, context: DragContext): void {
    if (preview?.isOffCanvas) return context.showActiveControl(null);
    const finalElement = preview?.element ?? element;
    context.showActiveControl(getIdleControl(finalElement));
    if (target.kind === 'palette') context.onAdd(finalElement);
    else if (preview) context.onFrameChange(finalElement);
    else if (target.kind === 'handle') context.onSelect(target.elementBelow?.id ?? element.id);
  }

  return {
    setContext(context) {
      currentContext = context;
      context.showActiveControl(currentDrag?.preview ?? getIdleControl(context.selectedElement));
    },

    handleTouches(phase, touches) {
      const context = currentContext;
      const drag = currentDrag;
      if (!context) return;
      if (!drag) {
        if (phase === 'down' && touches[0]) currentDrag = startDrag(touches[0], context);
        return;
      }
      const touch = touches.find(({ id }) => id === drag.start.id);
      if (!touch) return;
      if (phase === 'move') return updateDrag(drag, touch, context);
      currentDrag = null;
      if (phase === 'up') finishDrag(drag, context);
      else context.showActiveControl(getIdleControl(context.selectedElement));
    },
  };
}
