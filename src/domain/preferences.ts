export const AUDIO_RATES = [0.75, 1, 1.25] as const;
export type AudioRate = (typeof AUDIO_RATES)[number];

/** A lesson lasts about 5 minutes, so 5 stands for one lesson. */
export const DRIVING_LENGTHS_MINUTES = [5, 15, 30, 45] as const;
export type DrivingLengthMinutes = (typeof DRIVING_LENGTHS_MINUTES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const DERBY_MODES = ['choice', 'typed'] as const;
export type DerbyMode = (typeof DERBY_MODES)[number];
