import { dropTrailingClauses, hasBalancedParentheses } from "../meaningText";
import type { PartOfSpeech } from "../sense";

/** Verb glosses that start otherwise start with a bare infinitive. */
const NON_INFINITIVE_PATTERN = /^([^a-z]|(to|of|in|as|for|a|an|the|used|usually|especially)\b)/;

/** Returns the definition in `gloss` without its examples, or undefined if it is malformed. */
export function cleanGloss(gloss: string, partOfSpeech: PartOfSpeech): string | undefined {
  const definition = gloss
    .replace(/\s*\((e\.g\.|as in|see|cf\.)[^()]*\)/g, "")
    .replace(/([;:,]\s*(e\.g\.,?|as in|for example:?)?\s*"|\s"[^"]*"\s*(;|$)).*/, "")
    .replace(/`([^`']*)['`]/g, "“$1”")
    .replace(/"([^"]*)"/g, "“$1”")
    .replace(/\s*--\s*/g, "—")
    .replace(/\s+/g, " ")
    .replace(/ ([;,:)])/g, "$1")
    .replace(/[\s;:,.]+$/, "")
    .trim();
  const meaning = dropTrailingClauses(definition);
  if (meaning === "" || /["`_[\]]/.test(meaning) || !hasBalancedParentheses(meaning)) {
    return undefined;
  }
  const isBareInfinitive = partOfSpeech === "verb" && !NON_INFINITIVE_PATTERN.test(meaning);
  return isBareInfinitive ? `to ${meaning}` : meaning;
}
