import type { BodyRegion, PainContent, PainQuestion, PainSentence } from './content';

export function listBodyRegions(pain: PainContent): BodyRegion[] {
  return pain.regionGroups.flatMap((group) => group.regions);
}

export function listPainSentences(pain: PainContent): PainSentence[] {
  return [
    pain.warning,
    ...pain.emergencies,
    ...listBodyRegions(pain).flatMap((region) => region.complaints),
    ...pain.questions.flatMap((question) => question.answers),
  ];
}

/** Deselects a selected answer. Selecting one replaces the others of a single-answer question. */
export function toggleAnswerId(
  answerIds: readonly string[],
  question: PainQuestion,
  answerId: string,
): string[] {
  if (answerIds.includes(answerId)) {
    return answerIds.filter((id) => id !== answerId);
  }
  const replacedIds = question.allowsMultiple ? [] : question.answers.map(({ id }) => id);
  return [...answerIds.filter((id) => !replacedIds.includes(id)), answerId];
}

function isUrgentComplaint(pain: PainContent, complaintId: string): boolean {
  const urgentRegions = listBodyRegions(pain).filter((region) => region.isUrgent);
  const complaints = [...pain.emergencies, ...urgentRegions.flatMap((region) => region.complaints)];
  return complaints.some(({ id }) => id === complaintId);
}

/** Returns the warning if the complaint is urgent, the complaint, then the answers in question order. */
export function listReportSentenceIds(
  pain: PainContent,
  complaintId: string,
  answerIds: readonly string[],
): string[] {
  const warningIds = isUrgentComplaint(pain, complaintId) ? [pain.warning.id] : [];
  const orderedAnswerIds = pain.questions
    .flatMap((question) => question.answers.map(({ id }) => id))
    .filter((id) => answerIds.includes(id));
  return [...warningIds, complaintId, ...orderedAnswerIds];
}
