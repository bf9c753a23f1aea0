import { REFERENCE_CANVAS } from '../geometry';
import type { Rect } from '../shapes';

import { TOLERANCE_DP } from './frames';

export const GRID_STEP_DP = 10;
const SNAP_DISTANCE_DP = 8;

export type Axis = 'x' | 'y';

/** A line across the canvas at which the coordinate `axis` equals `position`. */
export type Guide = { axis: Axis; position: number };

/** The extent of a rectangle along one axis. */
export type Span = { start: number; center: number; end: number; length: number };

export function getSpan(rect: Rect, axis: Axis): Span {
  const start = rect[axis];
  const length = axis === 'x' ? rect.width : rect.height;
  return { start, center: start + length / 2, end: start + length, length };
}

/** The nearest of `targets`, if it is within snapping distance of `value`. */
export function findSnapTarget(value: number, targets: readonly number[]): number | undefined {
  return targets
    .filter((target) => Math.abs(target - value) <= SNAP_DISTANCE_DP)
    .sort((first, second) => Math.abs(first - value) - Math.abs(second - value))[0];
}

export function roundToGrid(value: number): number {
  return Math.round(value / GRID_STEP_DP) * GRID_STEP_DP;
}

function getCenterLines(neighbors: readonly Rect[], axis: Axis): number[] {
  return [...neighbors, REFERENCE_CANVAS].map((rect) => getSpan(rect, axis).center);
}

function snapAxis(rect: Rect, neighbors: readonly Rect[], axis: Axis): number {
  const { center, length } = getSpan(rect, axis);
  const centersWithAlignedEdge = neighbors
    .map((neighbor) => getSpan(neighbor, axis))
    .flatMap(({ start, end }) => [start + length / 2, end - length / 2]);
  const snappedCenter =
    findSnapTarget(center, getCenterLines(neighbors, axis)) ??
    findSnapTarget(center, centersWithAlignedEdge) ??
    roundToGrid(center);
  return snappedCenter - length / 2;
}

/** On each axis, aligns `rect` with a neighbour's or the canvas's centre, else a neighbour's edge, else the grid. */
export function snapPosition(rect: Rect, neighbors: readonly Rect[]): Rect {
  return { ...rect, x: snapAxis(rect, neighbors, 'x'), y: snapAxis(rect, neighbors, 'y') };
}

function includesPosition(positions: readonly number[], position: number): boolean {
  return positions.some((other) => Math.abs(other - position) < TOLERANCE_DP);
}

function findAlignedPositions(rect: Rect, neighbors: readonly Rect[], axis: Axis): number[] {
  const span = getSpan(rect, axis);
  if (includesPosition(getCenterLines(neighbors, axis), span.center)) return [span.center];
  return (['start', 'end'] as const)
    .filter((edge) => {
      const neighborEdges = neighbors.map((neighbor) => getSpan(neighbor, axis)[edge]);
      return includesPosition(neighborEdges, span[edge]);
    })
    .map((edge) => span[edge]);
}

/** The lines on which `rect` is aligned. An aligned centre replaces the edges of that axis. */
export function findGuides(rect: Rect, neighbors: readonly Rect[]): Guide[] {
  return (['x', 'y'] as const).flatMap((axis) =>
    findAlignedPositions(rect, neighbors, axis).map((position) => ({ axis, position })),
  );
}
