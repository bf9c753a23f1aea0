import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';

import { FONT_ASSETS } from '../../src/ui/fonts';
import { colors, fontFamilies } from '../../src/ui/theme';
import type { SimulatorOptions } from '../phone/Simulator';

import { SimulatorPanel } from './panel/SimulatorPanel';
import { PhoneControls } from './PhoneControls';
import { PhoneFrame } from './PhoneFrame';
import styles from './PreviewPage.module.css';
import { Tv } from './tv/Tv';
import { usePolledValue } from './usePolledValue';

/** The app's theme as CSS custom properties, such as `--accent` and `--semiBold`. */
const THEME_VARIABLES = Object.fromEntries(
  Object.entries({ ...colors, ...fontFamilies }).map(([name, value]) => [`--${name}`, value]),
);

export function PreviewPage(): ReactElement {
  useFonts(FONT_ASSETS);
  const [iframe, setIframe] = useState<HTMLIFrameElement | null>(null);
  const simulator = usePolledValue(() => iframe?.contentWindow?.simulator);
  const isLandscape = usePolledValue(
    () => Math.abs(simulator?.motionSensors.getState().displayRotationDeg ?? 0) === 90,
  );

  useEffect(() => {
    if (simulator) window.simulator = simulator;
  }, [simulator]);

  function restartApp(options: SimulatorOptions): void {
    // The clone outlives the iframe's document, in which the originals were created.
    window.simulatorOptions = structuredClone(options);
    iframe?.contentWindow?.location.reload();
  }

  return (
    <div className={styles.page} style={THEME_VARIABLES}>
      <header className={styles.header}>
        <h1>TV Gamepad</h1>
        <p>The real app on a simulated phone. The TV shows what it decodes from the HID reports.</p>
      </header>
      <main className={styles.stage} data-landscape={isLandscape}>
        <section className={styles.phoneArea} aria-label="Phone">
          <PhoneFrame iframeRef={setIframe} simulator={simulator} isLandscape={isLandscape} />
          {simulator && <PhoneControls simulator={simulator} isLandscape={isLandscape} />}
        </section>
        <div className={styles.tvArea}>{simulator && <Tv simulator={simulator} />}</div>
        <div className={styles.panelArea}>
          {simulator && <SimulatorPanel simulator={simulator} onRestart={restartApp} />}
        </div>
      </main>
    </div>
  );
}
