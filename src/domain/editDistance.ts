/** Returns whether the Levenshtein distance between the strings is at most 1. */
export function isWithinOneEdit(first: string, second: string): boolean {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first];
  if (longer.length - shorter.length > 1) {
    return false;
  }
  let index = 0;
  while (index < shorter.length && shorter[index] === longer[index]) {
    index += 1;
  }
  // The one edit is at `index`: a substitution for equal lengths, otherwise an insertion.
  const resumeIndex = shorter.length === longer.length ? index + 1 : index;
  return shorter.slice(resumeIndex) === longer.slice(index + 1);
}
