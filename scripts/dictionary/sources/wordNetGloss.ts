import { dropTrailingClauses, hasBalancedParentheses } from "../meaningText";
import type { PartOfSpeech } from "../sense";

const PARENTHETICAL_EXAMPLE_PATTERN = /\s*\((e\.g\.|as in|see|cf\.)[^()]*\)/g;
const QUOTED_EXAMPLES_PATTERN = /([;:,]\s*(e\.g\.,?|as in|for example:?)?\s*"|\s"[^"]*"\s*(;|$)).*/;
const DANGLING_ENDING_PATTERN = /([\s;:,.]| as in| e\.g| and)+$/;
const LEADING_LABEL_PATTERN = /^(\([^()]*\)) ([a-zA-Z0-9].*)/;
/** Verb glosses that start otherwise start with a bare infinitive. */
const NON_INFINITIVE_PATTERN = /^([^a-z]|(to|of|in|as|for|a|an|the|used|usually|especially) )/;
/** Some noun glosses only distinguish the synset from its hypernym, as "of China" does. */
const NOUN_FRAGMENT_PATTERN =
  /^(of|with|from|having|found|native to|similar to|made (of|from|by|with)|used (as|in|for|to|by)) /;

function removeMarkup(gloss: string): string {
  return gloss
    .replace(PARENTHETICAL_EXAMPLE_PATTERN, "")
    .replace(QUOTED_EXAMPLES_PATTERN, "")
    .replace(/`([^`]*?)['`](?![a-z])/g, "“$1”")
    .replace(/"([^"]*)"/g, "“$1”")
    .replace(/\^(-?\d+)/g, " to the power $1")
    .replace(/\s*--\s*/g, "—")
    .replace(/\s+/g, " ")
    .replace(/ (?=[;,:)])|(?<=\() /g, "")
    .trim();
}

function completePhrase(text: string, partOfSpeech: PartOfSpeech, hypernym?: string): string {
  if (partOfSpeech === "verb" && !NON_INFINITIVE_PATTERN.test(text)) {
    return `to ${text}`;
  }
  if (partOfSpeech === "noun" && hypernym && NOUN_FRAGMENT_PATTERN.test(text)) {
    return `a kind of ${hypernym} ${text}`;
  }
  return text;
}

/** Returns the definition in `gloss` without its examples, or undefined if it is malformed. */
export function cleanGloss(
  gloss: string,
  partOfSpeech: PartOfSpeech,
  hypernym?: string,
): string | undefined {
  const text = dropTrailingClauses(removeMarkup(gloss))
    .replace(DANGLING_ENDING_PATTERN, "")
    .replace(LEADING_LABEL_PATTERN, "$2 $1");
  const isWellFormed = /^[a-zA-Z0-9][^"`_*<>[\]{}]*$/.test(text) && hasBalancedParentheses(text);
  return isWellFormed ? completePhrase(text, partOfSpeech, hypernym) : undefined;
}
