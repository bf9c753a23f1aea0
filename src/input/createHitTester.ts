import type { PlacedControl } from '../model/geometry';
import {
  getCenter,
  getDistanceToShape,
  getGap,
  isCircle,
  type Point,
  type Rect,
  type Shape,
} from '../model/shapes';

/** How far a hit area extends beyond the drawing. */
export const HIT_MARGIN_DP = 12;
export const MIN_HIT_SIZE_DP = 48;
/** The width of the band, midway between two neighbouring round buttons, that presses both. */
const MIN_CHORD_WIDTH_DP = 16;
/** The band ends where the path from one button through the point to the other exceeds their gap by this. */
const MAX_CHORD_DETOUR_DP = 12;
/** A button counts as this much nearer to the pointer that presses it, so that jitter cannot repeat a press. */
const HYSTERESIS_DP = 4;
/** The surface is divided into square cells, so that a touch is tested only against the controls near it. */
const CELL_SIZE_DP = 32;
const MAX_CELL_COLUMN_COUNT = 4096;

/** Returns the indices of the controls that a pointer touches: none, one, or the two buttons of a chord. */
export type HitTester = (position: Point, pressedIndices: readonly number[]) => number[];

type HitArea = { controlIndex: number; shape: Shape; center: Point; margin: number; isRoundButton: boolean };
type ChordZone = { first: HitArea; second: HitArea; gap: number; width: number };
type Cell = { areasFromTop: HitArea[]; chordZones: ChordZone[] };

function createHitArea({ element, shape }: PlacedControl, controlIndex: number): HitArea {
  return {
    controlIndex,
    shape,
    center: getCenter(shape),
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
  // Round buttons take most of the tests. In an interpreter, a call for their distance doubles its cost.
  const offsetX = position.x - area.center.x;
  const offsetY = position.y - area.center.y;
  const distance = area.isRoundButton
    ? Math.sqrt(offsetX * offsetX + offsetY * offsetY) - area.shape.cornerRadius
    : getDistanceToShape(position, area.shape);
  return pressedIndices.includes(area.controlIndex) ? distance - HYSTERESIS_DP : distance;
}

function isInChordZone(zone: ChordZone, position: Point, pressedIndices: readonly number[]): boolean {
  const firstDistance = getEffectiveDistance(zone.first, position, pressedIndices);
  const secondDistance = getEffectiveDistance(zone.second, position, pressedIndices);
  return (
    firstDistance + secondDistance <= zone.gap + MAX_CHORD_DETOUR_DP &&
    Math.abs(firstDistance - secondDistance) <= zone.width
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
    const distance = getEffectiveDistance(area, position, pressedIndices);
    if (distance <= 0) return area;
    if (distance <= area.margin && distance < nearestDistance) {
      nearestArea = area;
      nearestDistance = distance;
    }
  }
  return nearestArea;
}

/** Keeps the areas and zones that a position within `bounds` can be in. */
function createCell(bounds: Rect, areas: readonly HitArea[], chordZones: readonly ChordZone[]): Cell {
  const cellShape = { ...bounds, cornerRadius: 0 };
  const distances = new Map(areas.map((area) => [area, getGap(cellShape, area.shape) - HYSTERESIS_DP]));
  const getMinDistance = (area: HitArea): number => distances.get(area) ?? Infinity;
  return {
    areasFromTop: areas.filter((area) => getMinDistance(area) <= area.margin).reverse(),
    chordZones: chordZones.filter(({ first, second, gap, width }) => {
      const maxDistanceSum = gap + MAX_CHORD_DETOUR_DP;
      const firstDistance = getMinDistance(first);
      const secondDistance = getMinDistance(second);
      // The second bound follows from the first and from the zone's width.
      return (
        firstDistance + secondDistance <= maxDistanceSum &&
        Math.max(firstDistance, secondDistance) <= (maxDistanceSum + width) / 2
      );
    }),
  };
}

export function createHitTester(controls: readonly PlacedControl[]): HitTester {
  const areas = controls.flatMap((control, controlIndex) =>
    control.element.type === 'tilt' ? [] : [createHitArea(control, controlIndex)],
  );
  const chordZones = findChordZones(areas);
  const cellsByIndex = new Map<number, Cell>();

  function getCell({ x, y }: Point): Cell {
    const column = Math.floor(x / CELL_SIZE_DP);
    const row = Math.floor(y / CELL_SIZE_DP);
    const cellIndex = row * MAX_CELL_COLUMN_COUNT + column;
    let cell = cellsByIndex.get(cellIndex);
    if (!cell) {
      const bounds = {
        x: column * CELL_SIZE_DP,
        y: row * CELL_SIZE_DP,
        width: CELL_SIZE_DP,
        height: CELL_SIZE_DP,
      };
      cell = createCell(bounds, areas, chordZones);
      cellsByIndex.set(cellIndex, cell);
    }
    return cell;
  }

  return (position, pressedIndices) => {
    const cell = getCell(position);
    const nearestArea = findNearestArea(cell.areasFromTop, position, pressedIndices);
    for (const zone of cell.chordZones) {
      const isOtherControlNearer =
        nearestArea !== null && nearestArea !== zone.first && nearestArea !== zone.second;
      if (!isOtherControlNearer && isInChordZone(zone, position, pressedIndices)) {
        return [zone.first.controlIndex, zone.second.controlIndex];
      }
    }
    return nearestArea ? [nearestArea.controlIndex] : [];
  };
}
