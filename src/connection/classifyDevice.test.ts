import { DEVICE_CLASSES } from '../../dev/fakes/bluetooth/hosts';
import { TV_SERVICE_TYPES } from '../../modules/hid-device/src';

import { classifyBluetoothDevice, classifyNetworkDevice, type Classification } from './classifyDevice';

test.each<[string | null, keyof typeof DEVICE_CLASSES, Classification]>([
  ['[TV] Samsung 7 Series (55)', 'unknown', { type: 'tv', brand: 'samsung' }],
  ['[LG] webOS TV OLED55C1', 'unknown', { type: 'tv', brand: 'lg' }],
  ['Chromecast', 'headphones', { type: 'tv', brand: 'androidTv' }],
  ["Ana's Fire TV Stick", 'unknown', { type: 'tv', brand: 'fireTv' }],
  ['Kitchen TV', 'headphones', { type: 'tv' }],
  [null, 'setTopBox', { type: 'tv' }],
  ['Samsung Galaxy S24', 'smartphone', { type: 'android' }],
  ['raspberrypi', 'computer', { type: 'pc' }],
  ['LG Tone Free', 'headphones', { type: 'other' }],
])('the Bluetooth device %s of class %s is %j', (name, className, expectedClassification) => {
  expect(classifyBluetoothDevice(name, DEVICE_CLASSES[className])).toEqual(expectedClassification);
});

test.each<[keyof typeof TV_SERVICE_TYPES, Record<string, string>, Classification]>([
  ['androidTv', {}, { type: 'tv', brand: 'androidTv' }],
  ['fireTv', {}, { type: 'tv', brand: 'fireTv' }],
  ['samsung', {}, { type: 'tv', brand: 'samsung' }],
  ['airPlay', { manufacturer: 'Samsung' }, { type: 'tv', brand: 'samsung' }],
  ['airPlay', { manufacturer: 'LG Electronics' }, { type: 'tv', brand: 'lg' }],
  ['airPlay', { model: 'MacBookPro18,3' }, { type: 'pc' }],
  ['cast', { md: 'Google Nest Mini' }, { type: 'other' }],
  ['cast', {}, { type: 'tv' }],
])('the %s service with %j is %j', (service, attributes, expectedClassification) => {
  const classification = classifyNetworkDevice({
    source: 'network',
    id: '192.168.1.40',
    name: 'Den',
    rssi: null,
    bluetoothAddress: null,
    serviceType: TV_SERVICE_TYPES[service],
    attributes,
  });

  expect(classification).toEqual(expectedClassification);
});
