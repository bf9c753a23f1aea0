import { isBlocker, type Blocker, type FailedState, type FailureReason } from './connectionState';

export type Description = { title: string; message: string };

export const BLOCKER_DESCRIPTIONS: Record<Blocker, Description> = {
  permissionUndetermined: {
    title: 'Allow Nearby devices',
    message: 'It lets this phone find your TV and act as its controller. Nothing is collected or shared.',
  },
  permissionDenied: {
    title: 'Permission needed',
    message:
      "Without Nearby devices, the app can't find or control your TV. In settings, allow it under Permissions.",
  },
  bluetoothOff: {
    title: 'Bluetooth is off',
    message: 'Turn it on to connect to your TV.',
  },
  unsupported: {
    title: "This phone can't act as a Bluetooth controller",
    message:
      'Some makers leave this feature out. If it has worked before, restart the phone and check again.',
  },
};

const FAILURE_DESCRIPTIONS: Record<Exclude<FailureReason, Blocker>, (name: string) => Description> = {
  profileBusy: () => ({
    title: 'Another app is in the way',
    message:
      'Only one app at a time can be a Bluetooth keyboard, mouse or gamepad. Close the other one, then retry.',
  }),
  pairingRejected: (name) => ({
    title: "Pairing didn't finish",
    message: `Open the pairing screen on ${name}, retry, and accept on both the phone and the TV.`,
  }),
  refused: (name) => ({
    title: 'The TV refused to connect',
    message: `${name} may already be connected to another device. If not, unpair on both and pair again.`,
  }),
  timeout: (name) => ({
    title: 'No answer from the TV',
    message: `Is ${name} on and nearby? To pair for the first time, open its pairing screen.`,
  }),
  linkLost: (name) => ({
    title: 'Connection lost',
    message: `Check that ${name} is on and nearby, then retry.`,
  }),
  pairingLost: (name) => ({
    title: 'The pairing was removed',
    message: `Unpair on both this phone and ${name}, open the TV's pairing screen, and pair again.`,
  }),
  nameNotFound: () => ({
    title: 'Not found over Bluetooth',
    message: 'The TV may use another name there. Keep its pairing screen open and look for it in the list.',
  }),
  nameAmbiguous: () => ({
    title: 'Which one is yours?',
    message: "Several devices have this name. Look for the TV's Bluetooth address under About or Status.",
  }),
  discoverabilityDeclined: () => ({
    title: "This phone isn't visible",
    message: 'The TV can only find the phone if you choose Allow when Android asks.',
  }),
  noHostPaired: () => ({
    title: 'No TV paired',
    message: 'Retry, and finish pairing within two minutes.',
  }),
};

/** The player's words for a failure: what happened, and what to do next. */
export function describeFailure({ reason, device, isWaitingForHost }: FailedState): Description {
  if (isBlocker(reason)) return BLOCKER_DESCRIPTIONS[reason];
  const name = device?.name ?? 'the TV';
  if (!isWaitingForHost) return FAILURE_DESCRIPTIONS[reason](name);
  return {
    title: 'Choose Connect on the TV',
    message: `Within two minutes, select this phone in the Bluetooth list of ${name}. If that fails, disconnect its other devices, or unpair on both and pair again.`,
  };
}
