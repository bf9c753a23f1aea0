import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useBackListener } from '../../services/useBackListener';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { StatusPanel, type StatusContent } from '../common/connection/StatusPanel';

export const DEVICE_SCAN_TITLE = 'Find your TV';

type StatusPageProps = {
  content: StatusContent;
  /** Also handles system Back. */
  onBack: () => void;
  footer?: ReactNode;
  children?: ReactNode;
};

/** A state of Device Scan that takes the place of the list. */
export function StatusPage({ content, onBack, footer, children }: StatusPageProps): ReactElement {
  useBackListener(onBack);
  return (
    <Screen title={DEVICE_SCAN_TITLE} onBack={onBack} footer={footer}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <StatusPanel {...content}>{children}</StatusPanel>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
