import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Text } from './Text';

type ConfirmationProps = {
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
};

/** The content of a `Sheet` that asks before an action that cannot be undone. */
export function Confirmation({
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps): ReactElement {
  return (
    <>
      <Text color="secondaryText" aria-live="polite">
        {message}
      </Text>
      {children}
      <Button label={confirmLabel} tone="danger" onPress={onConfirm} />
      <Button label="Cancel" onPress={onCancel} />
    </>
  );
}
