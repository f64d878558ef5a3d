export type Suffix = "s" | "ed" | "ing" | "er" | "est";

const CONSONANT_Y_PATTERN = /([^aeiou]|qu)y$/;
const SHORT_FINAL_SYLLABLE_PATTERN = /(^|[^aeiou]|qu)[aeiouy][^aeiouwxy]$/;
const SHORT_MONOSYLLABLE_PATTERN = /^(y|[^aeiouy]*|s?qu)[aeiou][^aeiouhwxy]$/;

function appendS(stem: string): string[] {
  if (CONSONANT_Y_PATTERN.test(stem)) {
    return [`${stem.slice(0, -1)}ies`, `${stem}s`];
  }
  if (/[aeiou][sz]$/.test(stem)) {
    return [`${stem}es`, `${stem}${stem.slice(-1)}es`];
  }
  if (/(s|x|z|sh)$/.test(stem)) {
    return [`${stem}es`];
  }
  return /(ch|o|i)$/.test(stem) ? [`${stem}es`, `${stem}s`] : [`${stem}s`];
}

/** Returns every regular spelling of `stem` followed by `suffix`. */
export function appendSuffix(stem: string, suffix: Suffix): string[] {
  if (suffix === "s") {
    return appendS(stem);
  }
  if (stem.endsWith("ie") && suffix === "ing") {
    return [`${stem.slice(0, -2)}ying`, stem + suffix];
  }
  if (stem.endsWith("e")) {
    const elided = stem.slice(0, -1) + suffix;
    return suffix.startsWith("e") ? [elided] : [elided, stem + suffix];
  }
  if (CONSONANT_Y_PATTERN.test(stem) && suffix !== "ing") {
    return [`${stem.slice(0, -1)}i${suffix}`];
  }
  const doubled = stem + (stem.endsWith("c") ? "k" : stem.slice(-1)) + suffix;
  if (SHORT_MONOSYLLABLE_PATTERN.test(stem)) {
    return [doubled];
  }
  // Doubling depends on stress and region, which the spelling does not show.
  return SHORT_FINAL_SYLLABLE_PATTERN.test(stem) ? [stem + suffix, doubled] : [stem + suffix];
}

/** The inverse of `appendSuffix`. The returned stems are not necessarily words. */
export function removeSuffix(word: string, suffix: Suffix): string[] {
  if (!word.endsWith(suffix)) {
    return [];
  }
  const rest = word.slice(0, -suffix.length);
  const stems = new Set([
    `${rest}e`,
    rest,
    rest.slice(0, -1),
    rest.slice(0, -2),
    rest.replace(/ie?$/, "y"),
    rest.replace(/y$/, "ie"),
  ]);
  return [...stems].filter((stem) => appendSuffix(stem, suffix).includes(word));
}
