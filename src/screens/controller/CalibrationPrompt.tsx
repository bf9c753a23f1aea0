import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../ui/Notice';
import { Card } from '../../ui/Section';
import { colors } from '../../ui/theme';

export function CalibrationPrompt(): ReactElement {
  return (
    <View pointerEvents="none" style={styles.area}>
      <Card>
        <Notice icon={Crosshair} title="Hold still" message="This position will steer straight ahead." />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
});
