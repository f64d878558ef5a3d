const LETTER_GROUPS = [
  { points: 1, letters: "AEILNORSTU" },
  { points: 2, letters: "DG" },
  { points: 3, letters: "BCMP" },
  { points: 4, letters: "FHVWY" },
  { points: 5, letters: "K" },
  { points: 8, letters: "JX" },
  { points: 10, letters: "QZ" },
];

/** Returns the standard English tile value of `letter`, in either case. A blank ("?") is 0. */
export function getTilePoints(letter: string): number {
  return LETTER_GROUPS.find((group) => group.letters.includes(letter.toUpperCase()))?.points ?? 0;
}

export function removeAccents(text: string): string {
  return text.normalize("NFKD").replace(/\p{M}/gu, "");
}
