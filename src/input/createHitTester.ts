import type { PlacedControl } from '../model/geometry';
import { getDistanceToShape, getGap, isCircle, type Point, type Shape } from '../model/shapes';

/** How far a hit area extends beyond the drawing. */
export const HIT_MARGIN_DP = 12;
export const MIN_HIT_SIZE_DP = 48;
/** The width of the band, midway between two neighbouring round buttons, that presses both. */
const MIN_CHORD_WIDTH_DP = 16;
/** The band ends where the path from one button through the point to the other exceeds their gap by this. */
const MAX_CHORD_DETOUR_DP = 12;
/** A button counts as this much nearer to the pointer that presses it, so that jitter cannot repeat a press. */
const HYSTERESIS_DP = 4;

/** Returns the indices of the controls that a pointer touches: none, one, or the two buttons of a chord. */
export type HitTester = (position: Point, pressedIndices: readonly number[]) => number[];

type HitArea = { controlIndex: number; shape: Shape; margin: number; isRoundButton: boolean };
type ChordZone = { first: HitArea; second: HitArea; gap: number; width: number };

function createHitArea({ element, shape }: PlacedControl, controlIndex: number): HitArea {
  return {
    controlIndex,
    shape,
    margin: Math.max(HIT_MARGIN_DP, (MIN_HIT_SIZE_DP - Math.min(shape.width, shape.height)) / 2),
    isRoundButton: element.type === 'button' && isCircle(shape),
  };
}

/** Neighbours are at most a diameter apart, and no third control is nearer to both than they are to each other. */
function areNeighbors(first: HitArea, second: HitArea, areas: readonly HitArea[]): boolean {
  const gap = getGap(first.shape, second.shape);
  const isBetween = (area: HitArea): boolean =>
    area !== first &&
    area !== second &&
    getGap(area.shape, first.shape) < gap &&
    getGap(area.shape, second.shape) < gap;
  return gap <= Math.min(first.shape.width, second.shape.width) && !areas.some(isBetween);
}

function createChordZone(first: HitArea, second: HitArea): ChordZone {
  const gap = getGap(first.shape, second.shape);
  // The band widens to meet both hit areas, so that a sliding pointer never drops both buttons.
  return { first, second, gap, width: Math.max(MIN_CHORD_WIDTH_DP, gap - 2 * HIT_MARGIN_DP) };
}

function findChordZones(areas: readonly HitArea[]): ChordZone[] {
  const roundButtons = areas.filter((area) => area.isRoundButton);
  return roundButtons.flatMap((first, firstIndex) =>
    roundButtons
      .slice(firstIndex + 1)
      .filter((second) => areNeighbors(first, second, areas))
      .map((second) => createChordZone(first, second)),
  );
}

function getEffectiveDistance(area: HitArea, position: Point, pressedIndices: readonly number[]): number {
  const hysteresis = pressedIndices.includes(area.controlIndex) ? HYSTERESIS_DP : 0;
  return getDistanceToShape(position, area.shape) - hysteresis;
}

/** A bounding-box test that spares most of the exact distance calculations. */
function isNearby({ shape }: HitArea, { x, y }: Point, distance: number): boolean {
  return (
    x >= shape.x - distance &&
    x <= shape.x + shape.width + distance &&
    y >= shape.y - distance &&
    y <= shape.y + shape.height + distance
  );
}

function isInChordZone(zone: ChordZone, position: Point, pressedIndices: readonly number[]): boolean {
  const reach = Math.max(zone.gap, 0) + MAX_CHORD_DETOUR_DP + 2 * HYSTERESIS_DP;
  if (!isNearby(zone.first, position, reach) || !isNearby(zone.second, position, reach)) return false;
  const firstDistance = getEffectiveDistance(zone.first, position, pressedIndices);
  const secondDistance = getEffectiveDistance(zone.second, position, pressedIndices);
  return (
    Math.abs(firstDistance - secondDistance) <= zone.width &&
    firstDistance + secondDistance <= zone.gap + MAX_CHORD_DETOUR_DP
  );
}

/** The topmost control under the position, or else the nearest one whose hit area contains it. */
function findNearestArea(
  areasFromTop: readonly HitArea[],
  position: Point,
  pressedIndices: readonly number[],
): HitArea | null {
  let nearestArea: HitArea | null = null;
  let nearestDistance = Infinity;
  for (const area of areasFromTop) {
    if (!isNearby(area, position, area.margin + HYSTERESIS_DP)) continue;
    const distance = getEffectiveDistance(area, position, pressedIndices);
    if (distance <= 0) return area;
    if (distance <= area.margin && distance < nearestDistance) {
      nearestArea = area;
      nearestDistance = distance;
    }
  }
  return nearestArea;
}

export function createHitTester(controls: readonly PlacedControl[]): HitTester {
  const areas = controls.flatMap((control, controlIndex) =>
    control.element.type === 'tilt' ? [] : [createHitArea(control, controlIndex)],
  );
  const areasFromTop = [...areas].reverse();
  const chordZones = findChordZones(areas);

  return (position, pressedIndices) => {
    const nearestArea = findNearestArea(areasFromTop, position, pressedIndices);
    const chordZone = chordZones.find(
      (zone) =>
        (nearestArea === null || nearestArea === zone.first || nearestArea === zone.second) &&
        isInChordZone(zone, position, pressedIndices),
    );
    if (chordZone) return [chordZone.first.controlIndex, chordZone.second.controlIndex];
    return nearestArea ? [nearestArea.controlIndex] : [];
  };
}
