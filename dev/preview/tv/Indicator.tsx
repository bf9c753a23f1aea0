import type { ReactElement, ReactNode } from 'react';

import styles from './Tv.module.css';

type IndicatorProps = {
  testId: string;
  /** The centre. */
  x: number;
  y: number;
  width: number;
  height: number;
  isPressed: boolean;
  pressCount: number | undefined;
  /** A CSS colour. Defaults to the accent. */
  color?: string;
  children: ReactNode;
};

/** A key that lights up while it is held, and fades after a tap that was shorter than a frame. */
export function Indicator(props: IndicatorProps): ReactElement {
  const { testId, x, y, width, height, isPressed, pressCount, color, children } = props;
  const shape = { x: -width / 2, y: -height / 2, width, height, rx: height / 2 };

  return (
    <g
      className={styles.indicator}
      transform={`translate(${x} ${y})`}
      style={{ color }}
      data-testid={testId}
      data-pressed={isPressed}
    >
      <rect className={styles.indicatorFace} {...shape} />
      {pressCount !== undefined && <rect key={pressCount} className={styles.flash} {...shape} />}
      <text className={styles.indicatorLabel}>{children}</text>
    </g>
  );
}
