/** About three lines on a phone. */
const PREFERRED_MAX_LENGTH = 100;
const CLAUSE_SEPARATOR_PATTERN = /; (?![^()]*\))/;
const PROPER_PHRASE_PATTERN =
  /^(North|South|East|West|Central|Middle|Old|New|Latin|Native|Roman)(ern|east|west)? [A-Z]/;

export function hasBalancedParentheses(text: string): boolean {
  return text.split("(").length === text.split(")").length;
}

/** Keeps the first clause of `text`, and as many more as fit in `PREFERRED_MAX_LENGTH`. */
export function dropTrailingClauses(text: string): string {
  const clauses = text.split(CLAUSE_SEPARATOR_PATTERN);
  while (clauses.length > 1 && clauses.join("; ").length > PREFERRED_MAX_LENGTH) {
    clauses.pop();
  }
  return clauses.join("; ").replace(/\.$/, "");
}

/** Converts a capitalized sentence to the form of `Sense.meaning`, which can follow a colon. */
export function convertSentenceToMeaning(sentence: string, properNouns: Set<string>): string {
  const text = sentence.replace(/\.$/, "");
  const [firstWord] = text.split(/[^A-Za-z]/);
  const keepsCapital =
    properNouns.has(firstWord) || /^[A-Z][A-Z-]/.test(text) || PROPER_PHRASE_PATTERN.test(text);
  return keepsCapital ? text : text.charAt(0).toLowerCase() + text.slice(1);
}
