import { toast } from 'burnt';
import { requireNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';

import type { HidDeviceBinding } from '../../modules/hid-device/src';
import type { Services } from '../services/Services';

import { activity } from './activity';
import { createKeyValueStore } from './createKeyValueStore';
import { files } from './files';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { motionSensors } from './motionSensors';

/** The phone's own implementation of every service. */
export function createServices(): Services {
  return {
    hidBinding: requireNativeModule<HidDeviceBinding>('HidDevice'),
    keyValueStore: createKeyValueStore(),
    haptics,
    keepAwake,
    motionSensors,
    files,
    activity,
    createUuid: randomUUID,
    getDate: () => new Date(),
    showToast: (title) => void toast({ title }),
    announce: (message) => AccessibilityInfo.announceForAccessibility(message),
  };
}
