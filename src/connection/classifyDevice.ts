import { TV_SERVICE_TYPES, type NetworkScanResult } from '../../modules/hid-device/src';
import type { DeviceBrand, DeviceType } from '../model/device';

export type Classification = { type: DeviceType; brand?: DeviceBrand };

const MAJOR_CLASS_MASK = 0x1f00;
const MAJOR_CLASSES = { computer: 0x0100, phone: 0x0200 };
const VIDEO_DEVICE_CLASSES = { setTopBox: 0x0424, monitor: 0x0438, displayAndLoudspeaker: 0x043c };

/** The default names of each brand's TVs. A brand's name alone would also match its phones and speakers. */
const BRAND_NAME_PATTERNS: [DeviceBrand, RegExp][] = [
  ['samsung', /^\[TV\]|samsung.*\b(tv|series|qled|oled|uhd|frame)\b/i],
  ['lg', /\bwebos\b|\blg\b.*\btv\b/i],
  ['fireTv', /fire ?tv/i],
  ['androidTv', /(android|google) tv|chromecast|bravia|^shield|mi ?box/i],
];
const TV_NAME_PATTERN = /\btv\b/i;

const BRANDS_BY_SERVICE_TYPE: Record<string, DeviceBrand | undefined> = {
  [TV_SERVICE_TYPES.androidTv]: 'androidTv',
  [TV_SERVICE_TYPES.legacyAndroidTv]: 'androidTv',
  [TV_SERVICE_TYPES.fireTv]: 'fireTv',
  [TV_SERVICE_TYPES.samsung]: 'samsung',
};
const SPEAKER_MODEL_PATTERN = /google home|nest (mini|audio|hub)|audio|cast group|sonos|speaker/i;
const COMPUTER_MODEL_PATTERN = /^i?mac/i;

function findBrandByName(name: string): DeviceBrand | undefined {
  return BRAND_NAME_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
}

/** The result chooses an icon and a pairing direction, and never hides a device: TVs can have any class. */
export function classifyBluetoothDevice(name: string | null, deviceClass: number): Classification {
  const brand = findBrandByName(name ?? '');
  if (brand) return { type: 'tv', brand };
  if (Object.values(VIDEO_DEVICE_CLASSES).includes(deviceClass) || TV_NAME_PATTERN.test(name ?? '')) {
    return { type: 'tv' };
  }
  const majorClass = deviceClass & MAJOR_CLASS_MASK;
  if (majorClass === MAJOR_CLASSES.computer) return { type: 'pc' };
  return { type: majorClass === MAJOR_CLASSES.phone ? 'android' : 'other' };
}

export function classifyNetworkDevice({ name, serviceType, attributes }: NetworkScanResult): Classification {
  const model = attributes.md ?? attributes.model ?? '';
  if (SPEAKER_MODEL_PATTERN.test(model)) return { type: 'other' };
  if (COMPUTER_MODEL_PATTERN.test(model)) return { type: 'pc' };
  const brand =
    BRANDS_BY_SERVICE_TYPE[serviceType] ??
    findBrandByName(`${attributes.manufacturer ?? ''} TV`) ??
    findBrandByName(name);
  return { type: 'tv', brand };
}
