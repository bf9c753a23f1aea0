import * as z from 'zod';

export const deviceSchema = z.object({
  /** Bluetooth address, upper case and colon-separated. */
  id: z.string().regex(/^([0-9A-F]{2}:){5}[0-9A-F]{2}$/),
  name: z.string(),
  type: z.enum(['tv', 'android', 'pc', 'other']),
  lastConnectedAt: z.iso.datetime().nullable(),
  source: z.enum(['bluetooth', 'network']),
  /** Decides the pairing direction and the remote's Back key. Absent when unknown. */
  brand: z.enum(['androidTv', 'fireTv', 'samsung', 'lg']).optional(),
});

export type Device = z.infer<typeof deviceSchema>;
export type DeviceType = Device['type'];
export type DeviceBrand = NonNullable<Device['brand']>;
