import { AppState, BackHandler } from 'react-native';

import type { Activity } from '../services/Services';

export const activity: Activity = {
  isInForeground: () => AppState.currentState === 'active',
  addForegroundListener: (listener) =>
    AppState.addEventListener('change', (state) => listener(state === 'active')),
  addFocusLossListener: (listener) => AppState.addEventListener('blur', listener),
  addBackListener: (listener) => BackHandler.addEventListener('hardwareBackPress', listener),
};
