const METACHARACTER_PATTERN = /[\\^$.*+?()[\]{}|]/g;

/** Returns a function that replaces each key of `corrections` where it occurs as whole words. */
export function createTextCorrector(corrections: Map<string, string>): (text: string) => string {
  const phrases = [...corrections.keys()].map((phrase) =>
    phrase.replace(METACHARACTER_PATTERN, "\\$&"),
  );
  const pattern = new RegExp(`(?<![\\w-])(${phrases.join("|")})(?![\\w-])`, "g");
  return (text) => text.replace(pattern, (phrase) => corrections.get(phrase) ?? phrase);
}
