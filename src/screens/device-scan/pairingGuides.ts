import Cpu from 'lucide-react-native/icons/cpu';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tv from 'lucide-react-native/icons/tv';
import Volume2 from 'lucide-react-native/icons/volume-2';

import type { DeviceBrand } from '../../model/device';
import type { IconComponent } from '../../ui/Icon';

/** The evidence for each path, and what is unconfirmed, is in docs/pairing.md. */
export const MENU_PATHS: Record<DeviceBrand, string> = {
  androidTv: 'Settings › Remotes & Accessories › Pair remote or accessory',
  fireTv: 'Settings › Controllers & Bluetooth Devices › Other Bluetooth Devices › Add Bluetooth Devices',
  samsung:
    'Settings › Connection (or General) › External Device Manager › Input Device Manager › Bluetooth Device List',
  lg: 'Settings › General › External Devices › Connect Bluetooth Controller',
};

export type GuideAction = 'rescan' | 'makeVisible' | 'enterAddress' | 'openPairings';

export type Guide = {
  title: string;
  icon: IconComponent;
  brand?: DeviceBrand;
  steps: string[];
  note?: string;
  action: GuideAction;
  fallbackAction?: GuideAction;
};

export const DEVICE_GUIDES: Guide[] = [
  {
    title: 'Android TV or Google TV',
    icon: Tv,
    brand: 'androidTv',
    steps: [
      `On the TV, open ${MENU_PATHS.androidTv}, and leave that screen open.`,
      "Rescan, then tap the TV. The TV won't list this phone.",
      'If the TV refuses, select this phone in its accessories and choose Connect, if it offers that.',
    ],
    note: 'Some TVs stay hidden. Their Bluetooth address is usually under About › Status.',
    action: 'rescan',
    fallbackAction: 'enterAddress',
  },
  {
    title: 'Fire TV',
    icon: Tv,
    brand: 'fireTv',
    steps: [
      `On the TV, open ${MENU_PATHS.fireTv}.`,
      "Rescan, then tap the TV. If it doesn't appear, make this phone visible and select it on the TV.",
    ],
    note: 'Some Fire TV models may not accept a phone as a controller.',
    action: 'rescan',
    fallbackAction: 'makeVisible',
  },
  {
    title: 'Samsung TV',
    icon: Tv,
    brand: 'samsung',
    steps: ['Make this phone visible.', `On the TV, open ${MENU_PATHS.samsung}.`, 'Select this phone.'],
    note: "Don't use the TV's list of speakers. Older models may not find a phone.",
    action: 'makeVisible',
  },
  {
    title: 'LG TV',
    icon: Tv,
    brand: 'lg',
    steps: [
      'Make this phone visible.',
      `On the TV, open ${MENU_PATHS.lg}.`,
      'Select this phone, if it appears.',
    ],
    note: 'This menu needs webOS 6 or later, and LG TVs may not accept a phone as a controller.',
    action: 'makeVisible',
  },
  {
    title: 'Android phone or tablet',
    icon: Smartphone,
    steps: [
      'Make this phone visible.',
      'On the other device, open Settings › Connected devices › Pair new device, and select this phone.',
      'If it refuses, look for “Input device” in its settings for this phone, and turn that on.',
    ],
    action: 'makeVisible',
  },
  {
    title: 'Raspberry Pi',
    icon: Cpu,
    steps: [
      'Make this phone visible.',
      'On the Pi, choose Add Device in the Bluetooth menu, and select this phone.',
    ],
    note: 'Without a desktop, use pair, trust and connect in bluetoothctl.',
    action: 'makeVisible',
  },
];

export const PROBLEM_GUIDES: Guide[] = [
  {
    title: "Paired before, but won't connect",
    icon: Link2Off,
    steps: [
      "In this phone's Bluetooth settings, select the TV and choose Forget or Unpair.",
      "Remove this phone from the TV's Bluetooth list.",
      'Pair again from this app, so that the TV learns that the phone is a controller.',
    ],
    action: 'openPairings',
  },
  {
    title: "The TV's sound moved to the phone",
    icon: Volume2,
    steps: [
      "In the TV's sound settings, choose its own speakers as the output.",
      "If the TV's entry in this phone's Bluetooth settings has audio switches, turn them off.",
    ],
    action: 'openPairings',
  },
];
