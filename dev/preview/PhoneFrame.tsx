import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import type { ReactElement, Ref } from 'react';

import { Icon } from '../../src/ui/Icon';
import type { Simulator } from '../phone/Simulator';

import styles from './PhoneFrame.module.css';
import { usePolledValue } from './usePolledValue';

type PhoneFrameProps = {
  iframeRef: Ref<HTMLIFrameElement>;
  /** Undefined while the app is loading. */
  simulator: Simulator | undefined;
  isLandscape: boolean;
};

/** The app runs in an iframe, so that it has a window size of its own. */
export function PhoneFrame({ iframeRef, simulator, isLandscape }: PhoneFrameProps): ReactElement {
  const isInBackground = usePolledValue(() => simulator?.activity.isInForeground() === false);
  const notificationTitle = usePolledValue(() => simulator?.bluetooth.getStatus().notificationTitle);

  return (
    <div className={styles.frame} data-landscape={isLandscape}>
      <iframe ref={iframeRef} src="/?phone" title="TV Gamepad" className={styles.screen} />
      {!simulator && <div className={styles.cover}>Starting the app…</div>}
      {isInBackground && (
        <button className={styles.cover} onClick={() => simulator?.activity.setForeground(true)}>
          <span className={styles.appIcon}>
            <Icon icon={Gamepad2} size={32} color="onAccent" />
          </span>
          The app is in the background. Click to return.
          {notificationTitle && <span className={styles.notification}>{notificationTitle}</span>}
        </button>
      )}
    </div>
  );
}
