/** Builds a case-insensitive pattern that matches any of `phrases` as whole words. */
function compilePhrases(phrases: RegExp[]): RegExp {
  return new RegExp(`\\b(${phrases.map((phrase) => phrase.source).join("|")})\\b`, "i");
}

const OFFENSIVE_PATTERN = compilePhrases([
  /ethnic slur|considered offensive/,
  /(offensive|derogatory|disparaging|pejorative)\)? (terms?|names?|words?|slang) (for|used|applied)/,
  /(offensive|derogatory)(?=[^(]*\))/,
  /^a person of \w+ descent$|^a (poor )?white person|^a savage who/,
  /negro(es|id)?|negress|niggers?|mulatto(es)?|half-breeds?|quadroon|octoroon/,
  /moron|mental(ly)? retard\w+/,
]);

const COARSE_PATTERN = compilePhrases([
  /(obscene|vulgar|coarse|insulting|uncomplimentary) (terms?|words?|slang)/,
  /(unattractive|unpleasant|promiscuous|sexually attractive|seductive) .*(woman|girl)/,
  /effeminate|subnormal intelligence|mentally deficient|person who does not talk/,
  /anal copulation|slang for sexual|have sexual intercourse with|street names? for/,
]);

const DATED_PATTERN = compilePhrases([
  /savages|uncivilized|(savage|barbarous|inferior|lower|rude) (race|tribe|nation|people)s?/,
  /group of the human race|(white|colored|red) (person|people|man|men|race)|blacks|whites/,
  /oriental|eskimos?|esquimaux?|hottentots?|kaffirs?|bushmen|coolies?|chinam[ae]n|squaws?/,
  /g[iy]ps(y|ies)|a jew|heathen(s|ish)?|infidels?|m[ao]h[ao]m+e[dt]an\w*|mussulmans?/,
  /papists?|popish|popery|romish/,
  /idiot\w*|idiocy|imbeciles?|lunatics?|cripples?|deaf and dumb/,
  /sodom\w+|unnatural (lust|sexual)|sexual perver\w+/,
  /strumpets?|harlots?|whores?|sluts?|wench(es)?|(lewd|loose) wom[ae]n/,
]);

/** Returns whether `text` defines a slur or uses an offensive term for a group of people. */
export function isOffensive(text: string): boolean {
  return OFFENSIVE_PATTERN.test(text);
}

/** Returns whether `text` defines an obscene or insulting use of a word. */
export function isCoarse(text: string): boolean {
  return COARSE_PATTERN.test(text);
}

/** Returns whether `text` has a term that Webster's 1913 uses to disparage a group of people. */
export function hasDatedWording(text: string): boolean {
  return DATED_PATTERN.test(text);
}
