/** Counts as the server does, so that an emoji is one character and not two. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Joins the facts that are present with commas. */
export function joinFacts(facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(', ');
}
