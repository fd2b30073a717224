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
  /** The keys of recent missed occurrences that the user chose to leave unrecorded. */
  leftUnrecorded: z.array(z.string()),
  /** The schedules whose end the user last acknowledged. */
  endsSeen: z.array(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  acceptedWelcome: false,
  acceptedAt: null,
  unitSystem: 'metric',
  remindersEnabled: true,
  lastExportAt: null,
  knownZone: null,
  leftUnrecorded: [],
  endsSeen: [],
};
