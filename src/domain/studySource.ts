/** The items that a session or a drive draws from. */
export type StudySource =
  /** Every item already seen, plus the never-seen items of the current category. */
  | { type: 'review' }
  | { type: 'category'; categoryId: string }
  | { type: 'starred' }
  | { type: 'missed' }
  | { type: 'situation'; situationId: string };
