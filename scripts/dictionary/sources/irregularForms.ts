/** For each part of speech, the base word of each irregular form. */
export type IrregularForms = Record<"noun" | "verb" | "adjective", Map<string, string>>;

/** Parses the assignments of a wink-lexicon exception module without executing it. */
export function parseIrregularForms(moduleSource: string): Map<string, string> {
  // Each value is a constant named after the base word, with a "1" after a reserved word.
  const assignments = moduleSource.matchAll(/^exceptions\.([a-z]+) += +([a-z]+)1?;/gm);
  return new Map([...assignments].map(([, form, baseWord]) => [form, baseWord]));
}
