/** Shorter words share their consonants by coincidence. */
const MIN_VARIANT_LENGTH = 4;

/** Each pattern matches a British or variant spelling, and is paired with the US spelling. */
const SPELLING_RULES: [RegExp, string][] = [
  [/(?<=..[iy])s(?=e|ing|a[bnt])/g, "z"],
  [/(?<=..)our/g, "or"],
  [/(?<=..[bghtv])re(?!e)/g, "er"],
  [/[ao]e(?!ro)(?=..|a)/g, "e"],
  [/(?<=..)ll(?=[aeio])/g, "l"],
  [/(?<=[aio])l(?=$|ment|ful)/g, "ll"],
  [/ence/g, "ense"],
  [/ogue/g, "og"],
  [/mme$/g, "m"],
  [/e(?=abl|ment)/g, ""],
  [/sulph/g, "sulf"],
  [/mould/g, "mold"],
  [/plough/g, "plow"],
  [/draught/g, "draft"],
  [/grey/g, "gray"],
  [/scept/g, "skept"],
  [/leuc/g, "leuk"],
  [/exion/g, "ection"],
  [/(?<=...)ey$/g, "y"],
];

/** Returns the results of applying each combination of spelling rules to `word`. */
export function listUsSpellings(word: string): string[] {
  const spellings = new Set([word]);
  for (const [pattern, replacement] of SPELLING_RULES) {
    const respellings = Array.from(spellings, (text) => text.replace(pattern, replacement));
    respellings.forEach((text) => spellings.add(text));
  }
  return [...spellings].slice(1);
}

function getConsonantKey(word: string): string {
  return word
    .replace(/ph/g, "f")
    .replace(/[cq]/g, "k")
    .replace(/z/g, "s")
    .replace(/[aeiouyh]/g, "")
    .replace(/(.)\1+/g, "$1");
}

/** Returns whether two different words differ only in vowels and like-sounding consonants. */
export function isSimilarSpelling(word: string, otherWord: string): boolean {
  return (
    word !== otherWord &&
    Math.min(word.length, otherWord.length) >= MIN_VARIANT_LENGTH &&
    getConsonantKey(word) === getConsonantKey(otherWord)
  );
}
