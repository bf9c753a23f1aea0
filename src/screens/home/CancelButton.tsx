import { useState, type ReactElement } from 'react';

import { useRuntime } from '../../runtime/useRuntime';
import { Button } from '../../ui/Button';

/** Android's double-tap timeout of 300 ms, and the duration of the second tap. */
export const DOUBLE_TAP_DURATION_MS = 500;

/** Appears in the position of Connect and Retry, so it ignores the second tap of a double tap on them. */
export function CancelButton(): ReactElement {
  const { clock, connection } = useRuntime();
  const [mountTimeMs] = useState(() => clock.getTimeMs());

  function cancelAttempt(): void {
    if (clock.getTimeMs() - mountTimeMs >= DOUBLE_TAP_DURATION_MS) connection.disconnect();
  }

  return <Button label="Cancel" onPress={cancelAttempt} />;
}
