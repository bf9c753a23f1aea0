import { createNavigationContainerRef } from '@react-navigation/native';
import { Toaster } from 'burnt/web';
import type { CSSProperties, ReactElement } from 'react';

import { App } from '../../src/App';
import type { StackRoutes } from '../../src/navigation/routes';
import { colors, fontFamilies, radii } from '../../src/ui/theme';

import { createSimulator } from './createSimulator';
import './Phone.global.css';

const TOAST_STYLE: CSSProperties = {
  justifyContent: 'center',
  border: 'none',
  borderRadius: radii.sheet,
  background: colors.divider,
  color: colors.text,
  fontFamily: fontFamilies.medium,
  // An Android toast lets touches through.
  pointerEvents: 'none',
};

const navigationRef = createNavigationContainerRef<StackRoutes>();
const { services, simulator } = createSimulator(navigationRef, window.top?.simulatorOptions);
window.simulator = simulator;

export function Phone(): ReactElement {
  return (
    <>
      <App services={services} navigationRef={navigationRef} />
      <Toaster position="bottom-center" toastOptions={{ style: TOAST_STYLE }} />
    </>
  );
}
