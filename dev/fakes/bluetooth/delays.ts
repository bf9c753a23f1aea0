/** How long each step of the simulated stack takes. */
export const DELAYS_MS = {
  systemDialog: 300,
  profileProxy: 50,
  registration: 50,
  /** An unregistration waits for the HID channel to close, which takes this long with a host out of reach. */
  unregistrationWithoutHost: 4_000,
  inquiry: 12_000,
  /** An inquiry and a network discovery look for new hosts at this interval. */
  discoveryInterval: 400,
  /** A page reaches a host after this time, and is repeated at this interval. */
  page: 200,
  pageTimeout: 5_000,
  pairing: 400,
  channelSetup: 150,
  channelClose: 50,
  /** How long a host with the answer `refuseAfterConnect` keeps the HID channel open. */
  refusalAfterConnect: 2_000,
  /** The ACL link closes when it has been unused for this long. */
  aclIdleTimeout: 4_000,
} as const;
