/** The processing settings. They are part of each input hash: a change regenerates every clip. */
export const SETTINGS = {
  sampleRateHz: 24_000,
  bitRateKbps: 32,
  targetSpeechLevelDbfs: -19,
  maxPeakDbfs: -2,
  /** Bluetooth receivers cut the start of a clip. */
  leadingSilenceMs: 200,
  /** The pitch ramp at the end of an English yes/no question, relative to the mean pitch. */
  finalRise: { durationSeconds: 0.3, startRatio: 0.95, endRatio: 1.5 },
};
