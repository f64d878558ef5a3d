import { dropTrailingClauses, hasBalancedParentheses } from "../meaningText";
import { hasDatedWording, isOffensive } from "../offensiveWording";
import { removeAccents } from "./scowl";

const MAX_SENTENCE_LENGTH = 180;
/** Subject labels such as "(Bot.)", list markers such as "(a)", and etymologies. */
const LEADING_LABELS_PATTERN = /^(\s*(\([^)]*\)[.,]?|\[[^\]]*\]|Etym:|pl\.))*\s*/;
/** A period that does not end an abbreviation or an initial. */
const SENTENCE_END_PATTERN =
  /(?<!\b([A-Za-z]|esp|Esp|St|Dr|Mr|Mt|viz|sp|specif))\.(?=$|\s+[^a-z(]|\s+\([a-z]\)|[A-Z[-])/;
/** The start of an example, a usage note, a label or a list of subsenses. */
const TRAILER_PATTERN =
  /\s*(- ?-|[;,] ?-|\[|[;:,] as[,:]|; as\b|\([a-z]\)|; (see|also|called|so called)\b).*/;
const CROSS_REFERENCE_PATTERN =
  /^(?:See|Same as|The same as|A (?:form|variant|corruption) of|An? |The )? ?([A-Za-z]+)\.(?: |$)/;
const REFERENCE_WORDING_PATTERN =
  /^(See|Same|The same|Alt|Cf|Hence|Also|Formerly|Originally|Specifically|Especially|Literally|Properly|Such|Fig|By (confusion|extension))\b|\b(Illust|def|under [A-Z]\w+|see [A-Z]\w+|the (above|preceding|foregoing))\b|\b(so|thus) (\w+ed|made)\b/;
/** The transcription omits Greek letters and symbols, which leaves some sentences incomplete. */
const INCOMPLETE_PATTERN = /\b(a|an|the|or|and|as|esp|viz|[A-Za-z])$|\(\)| [,;]|-$|\.(?!,? )/;
/** A usage note that marks the sense as an insult. */
const CONTEMPT_NOTE_PATTERN = /--.*\b(contempt(uously)?|derision|reproach|opprobri\w+)\b/;
const PLAIN_SENTENCE_PATTERN = /^(?!.*\b[A-Z]{2}[a-z]{2})[A-Z][A-Za-z0-9 ,;.'()-]+$/;

export function isObsolete(paragraph: string): boolean {
  // Text after " -- " and a capital describes phrases and derived words, not the headword.
  const [definition] = paragraph.split(/ -- (?=[A-Z])/);
  return /\b(Obs|obs|Obsolete|Obsoles|Low)\b(?! [a-z]{3})/.test(definition);
}

/** Returns the word of a sense that consists of "See X.", "Same as X." or one synonym. */
export function extractCrossReference(paragraph: string): string | undefined {
  const text = removeAccents(paragraph).replace(LEADING_LABELS_PATTERN, "");
  return CROSS_REFERENCE_PATTERN.exec(text)?.[1].toLowerCase();
}

/** Returns the first sentence of a sense, or undefined if it cannot be shown on its own. */
export function extractSentence(paragraph: string): string | undefined {
  const [firstSentence] = removeAccents(paragraph)
    .replaceAll("æ", "ae")
    .replace(/(?<=[a-z]-) (?=[a-z])/g, "")
    .replace(LEADING_LABELS_PATTERN, "")
    // Most scientific names and formulas of 1913 have been superseded.
    .replace(/ \((?:esp\. |genus )?[A-Z][^()]*\)/g, "")
    .split(SENTENCE_END_PATTERN);
  const definition = firstSentence
    .replace(TRAILER_PATTERN, "")
    .replace(/\besp\.,?/g, "especially")
    .replace(/\bspecif\.,?/g, "specifically")
    .replace(/([\s;:,.]| especially| specifically| namely| hence)+$/, "");
  const text = dropTrailingClauses(definition);
  const isUsable =
    text.length <= MAX_SENTENCE_LENGTH &&
    PLAIN_SENTENCE_PATTERN.test(text) &&
    hasBalancedParentheses(text) &&
    !REFERENCE_WORDING_PATTERN.test(text) &&
    !INCOMPLETE_PATTERN.test(text) &&
    !CONTEMPT_NOTE_PATTERN.test(firstSentence) &&
    !isOffensive(firstSentence) &&
    !hasDatedWording(text);
  return isUsable ? `${text}.` : undefined;
}
