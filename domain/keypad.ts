import type { EntryValue } from "./game";
import { getSum } from "./numbers";
import { ALL_TILES_BONUS } from "./play";

/** One more digit than a valid value has, so that 1200 is rejected instead of truncated to 120. */
const MAX_TERM_DIGIT_COUNT = 4;

/** A number is a digit from 0 to 9. */
export type KeypadKey = number | "sign" | "delete" | "plus" | "bonus";

type Term = { isNegative: boolean; digits: string };

export type KeypadState = {
  completedTerms: Term[];
  currentTerm: Term;
  /** Where `currentTerm` came from, which determines the effect of the next digit. */
  termSource: "typed" | "entry" | "negatedEntry" | "bonus";
  /** The word of the opened entry. It is kept while the entry's points remain the first term. */
  word: string | null;
};

const EMPTY_TERM: Term = { isNegative: false, digits: "" };

function createTerm(points: number): Term {
  return { isNegative: points < 0, digits: String(Math.abs(points)) };
}

export function createKeypadState(value: EntryValue | null): KeypadState {
  return {
    completedTerms: [],
    currentTerm: value ? createTerm(value.points) : EMPTY_TERM,
    termSource: value ? "entry" : "typed",
    word: value?.word ?? null,
  };
}

function setCurrentTerm(state: KeypadState, currentTerm: Term): KeypadState {
  const word = state.completedTerms.length > 0 ? state.word : null;
  return { ...state, currentTerm, termSource: "typed", word };
}

function completeTerm(state: KeypadState): KeypadState {
  if (state.currentTerm.digits === "") {
    return state;
  }
  const completedTerms = [...state.completedTerms, state.currentTerm];
  return setCurrentTerm({ ...state, completedTerms }, EMPTY_TERM);
}

function appendDigit(state: KeypadState, digit: number): KeypadState {
  const { isNegative, digits } = state.currentTerm;
  switch (state.termSource) {
    case "entry":
      return setCurrentTerm(state, createTerm(digit));
    case "negatedEntry":
      return setCurrentTerm(state, { isNegative, digits: String(digit) });
    case "bonus":
      return setCurrentTerm(completeTerm(state), createTerm(digit));
    case "typed":
      return digits.length < MAX_TERM_DIGIT_COUNT
        ? setCurrentTerm(state, { isNegative, digits: String(Number(digits) * 10 + digit) })
        : state;
  }
}

function toggleSign(state: KeypadState): KeypadState {
  if (state.termSource === "bonus") {
    return toggleSign(completeTerm(state));
  }
  const { isNegative, digits } = state.currentTerm;
  const termSource = state.termSource === "typed" ? "typed" : "negatedEntry";
  return { ...setCurrentTerm(state, { isNegative: !isNegative, digits }), termSource };
}

/** Deletes the last digit. Deletes the whole term when it is the bonus or has no digit. */
function deleteLastInput(state: KeypadState): KeypadState {
  const { completedTerms, currentTerm, termSource } = state;
  if (currentTerm.digits !== "" && termSource !== "bonus") {
    return setCurrentTerm(state, { ...currentTerm, digits: currentTerm.digits.slice(0, -1) });
  }
  const previousTerm = completedTerms.at(-1) ?? EMPTY_TERM;
  return { ...setCurrentTerm(state, previousTerm), completedTerms: completedTerms.slice(0, -1) };
}

function addBonus(state: KeypadState): KeypadState {
  const bonusTerm = createTerm(ALL_TILES_BONUS);
  return { ...setCurrentTerm(completeTerm(state), bonusTerm), termSource: "bonus" };
}

export function reduceKeypad(state: KeypadState, key: KeypadKey): KeypadState {
  switch (key) {
    case "sign":
      return toggleSign(state);
    case "delete":
      return deleteLastInput(state);
    case "plus":
      return completeTerm(state);
    case "bonus":
      return addBonus(state);
    default:
      return appendDigit(state, key);
  }
}

/** Returns the sum of the terms, which may be out of range, or null when no digit is present. */
export function getKeypadValue(state: KeypadState): EntryValue | null {
  const terms = [...state.completedTerms, state.currentTerm].filter(({ digits }) => digits !== "");
  const termValues = terms.map(({ isNegative, digits }) => Number(digits) * (isNegative ? -1 : 1));
  return terms.length > 0 ? { points: getSum(termValues), word: state.word } : null;
}

/** Returns the text before the sum: "21 + 8 =", "−" for a sign without digits, or "". */
export function formatKeypadExpression({ completedTerms, currentTerm }: KeypadState): string {
  if (completedTerms.length === 0) {
    return currentTerm.isNegative && currentTerm.digits === "" ? "−" : "";
  }
  const termTexts = [...completedTerms, currentTerm].map(({ isNegative, digits }, index) =>
    index === 0
      ? `${isNegative ? "−" : ""}${digits}`
      : `${isNegative ? "−" : "+"} ${digits || "…"}`,
  );
  return `${termTexts.join(" ")} =`;
}
