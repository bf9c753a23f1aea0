import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type SafeAreaProps = ViewProps & { isBottomInsetIgnored?: boolean };

/**
 * A view whose padding is the safe-area insets. The library's `SafeAreaView` receives its insets only after it
 * has been mounted, so its content jumps, and it ignores `aria-*` props on Android.
 */
export function SafeArea({ isBottomInsetIgnored, style, ...props }: SafeAreaProps): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: isBottomInsetIgnored ? 0 : bottom,
    paddingLeft: left,
  };
  // Android would otherwise flatten the view, and reattach its children whenever `aria-hidden` changes.
  return <View collapsable={false} style={[style, padding]} {...props} />;
}
