import { z } from 'zod';

import { instantSchema, nameSchema } from './fields';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const settingsSchema = z.object({
  acceptedWelcome: z.boolean(),
  acceptedAt: instantSchema.nullable(),
  unitSystem: z.enum(UNIT_SYSTEMS),
  /** Whether a new schedule starts with its reminder on. */
  remindersEnabled: z.boolean(),
  lastExportAt: instantSchema.nullable(),
  /** The time zone that the user last acknowledged. */
  knownZone: nameSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  acceptedWelcome: false,
  acceptedAt: null,
  unitSystem: 'metric',
  remindersEnabled: true,
  lastExportAt: null,
  knownZone: null,
};
