import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SafeArea } from '../../ui/SafeArea';
import { ScreenScrollView } from '../../ui/Screen';
import { sizes } from '../../ui/theme';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <SafeArea style={styles.screen}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Notice
          icon={TriangleAlert}
          iconColor="warning"
          title="Something went wrong"
          message="All buttons were released. Your saved layouts and settings are safe."
        >
          <Button tone="primary" icon={RotateCcw} label="Restart" onPress={() => resetErrorBoundary()} />
        </Notice>
      </ScreenScrollView>
    </SafeArea>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  content: { flexGrow: 1, justifyContent: 'center' },
});
