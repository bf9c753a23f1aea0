import { useState, type ReactElement } from 'react';

import type { TvState } from '../../tv/tvState';

import { SCREEN_HEIGHT, SCREEN_WIDTH } from './screenSize';
import styles from './Tv.module.css';

const LIST_WIDTH = 240;
const LIST_HEIGHT = 338;
const ROW_HEIGHT = 56;
const SCROLL_STEP = ROW_HEIGHT / 2;
const CHANNEL_COUNT = 40;

/** Follows the changes of `total`, and stops at 0 and at `max` as a pointer stops at the screen's edge. */
function useClampedPosition(total: number, initialPosition: number, max: number): number {
  const [previous, setPrevious] = useState({ total, position: initialPosition });
  const position = Math.min(Math.max(previous.position + total - previous.total, 0), max);
  if (total !== previous.total) setPrevious({ total, position });
  return position;
}

/** Appears with the first movement or click, as on Android. */
export function Pointer({ state }: { state: TvState }): ReactElement | null {
  const { pointerX, pointerY, mouseButtons, mouseClickCounts } = state;
  const x = useClampedPosition(pointerX, SCREEN_WIDTH / 2, SCREEN_WIDTH - 4);
  const y = useClampedPosition(pointerY, SCREEN_HEIGHT / 2, SCREEN_HEIGHT - 4);
  const clickCounts = Object.entries(mouseClickCounts);
  if (pointerX === 0 && pointerY === 0 && clickCounts.length === 0) return null;

  return (
    <g transform={`translate(${x} ${y})`}>
      {clickCounts.map(([button, clickCount]) => (
        <g key={`${button}-${clickCount}`} className={styles.click} data-testid={`tv-click-${button}`}>
          <circle r={22} />
          <text y={-38}>{button} click</text>
        </g>
      ))}
      <path
        className={styles.pointer}
        d="M0 0 V30 L8 23 L14 35 L19 32 L13 21 H23 Z"
        data-testid="tv-pointer"
        data-pressed={mouseButtons.length > 0}
      />
    </g>
  );
}

/** A positive wheel value scrolls up. The list starts in its middle, so that both directions show. */
export function ScrollingList({ wheel }: { wheel: number }): ReactElement {
  const maxOffset = CHANNEL_COUNT * ROW_HEIGHT - LIST_HEIGHT;
  const offset = useClampedPosition(-wheel * SCROLL_STEP, (CHANNEL_COUNT / 2 - 1) * ROW_HEIGHT, maxOffset);

  return (
    <g transform="translate(688 78)">
      <clipPath id="list-bounds">
        <rect width={LIST_WIDTH} height={LIST_HEIGHT} rx={20} />
      </clipPath>
      <rect className={styles.card} width={LIST_WIDTH} height={LIST_HEIGHT} rx={20} />
      <g clipPath="url(#list-bounds)">
        <g className={styles.list} style={{ translate: `0 ${-offset}px` }} data-testid="tv-list">
          {Array.from({ length: CHANNEL_COUNT }, (_, rowIndex) => (
            <g key={rowIndex} transform={`translate(16 ${7 + rowIndex * ROW_HEIGHT})`}>
              <rect width={72} height={44} rx={10} fill={`oklch(0.45 0.08 ${rowIndex * 47})`} />
              <text className={styles.rowLabel} x={86} y={22}>
                Channel {rowIndex + 1}
              </text>
            </g>
          ))}
        </g>
      </g>
    </g>
  );
}
