import type { Language } from '../../src/domain/language';

export interface Voice {
  language: Language;
  /** The RHVoice profile. */
  profile: 'bdl' | 'clb' | 'mateo';
  ratePercent: number;
  pitchPercent: number;
  /** Resampling factor. It shifts the formants with the pitch, which suggests another speaker. */
  speedFactor: number;
}

export type VoicePair = Record<Language, Voice>;

export const BDL: Voice = {
  language: 'en',
  profile: 'bdl',
  ratePercent: 85,
  pitchPercent: 100,
  speedFactor: 1,
};
export const BDL_RAISED: Voice = { ...BDL, ratePercent: 82, pitchPercent: 112, speedFactor: 1.06 };
export const CLB: Voice = { ...BDL, profile: 'clb', ratePercent: 100 };

export const MATEO: Voice = {
  language: 'es',
  profile: 'mateo',
  ratePercent: 80,
  pitchPercent: 100,
  speedFactor: 1,
};
export const MATEO_LOWERED: Voice = {
  ...MATEO,
  ratePercent: 87,
  pitchPercent: 88,
  speedFactor: 0.92,
};
