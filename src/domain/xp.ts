export const XP_AWARDS = {
  correctAnswer: 10,
  trainingSession: 50,
  drivingLesson: 30,
  episode: 100,
  dailyGoal: 20,
} as const;

export const SESSION_TYPES = [
  'training',
  'driving',
  'streetball',
  'bases',
  'derby',
  'conversation',
  'life',
  'listening',
] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export const COMPLETION_XP: Record<SessionType, number> = {
  training: XP_AWARDS.trainingSession,
  driving: XP_AWARDS.drivingLesson,
  conversation: XP_AWARDS.episode,
  streetball: 0,
  bases: 0,
  derby: 0,
  life: 0,
  listening: 0,
};

/** Returns the XP of a completed session. A daily-goal bonus is not part of it. */
export function calculateSessionXp(type: SessionType, correctCount: number): number {
  return COMPLETION_XP[type] + correctCount * XP_AWARDS.correctAnswer;
}
