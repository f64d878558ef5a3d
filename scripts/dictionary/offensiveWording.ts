const SLUR_LABEL_PATTERN =
  /ethnic slur|\b(offensive|derogatory|disparaging|pejorative) (terms?|names?|words?|slang|reference) (for|to|used|applied)\b|\([^)]*\b(offensive|derogatory)\b[^)]*\)|considered offensive/i;

const RACIAL_TERM_PATTERN = /\b(negro(es|id)?|negress|niggers?|mulatto(es)?|half-breeds?)\b/i;

/** Terms that Webster's 1913 applies to peoples, religions and disabilities. */
const DATED_TERM_PATTERN =
  /\b(savages|(savage|barbarous|uncivilized|inferior|lower|rude|degraded) (races?|tribes?|nations?|peoples?)|heathens?|m[ao]h[ao]m+e[dt]an\w*|mussulmans?|hottentots?|kaffirs?|bushmen|esquimaux?|coolies?|chinam[ae]n|g[iy]ps(y|ies)|squaws?|red men|blacks|colored (person|people|man|race)|papists?|popish|popery|romish|idiot\w*|idiocy|imbeciles?|lunatics?|cripples?|sodom\w+|unnatural (lust|sexual)|perver(sion|ted) (of )?sexual|sexual perver\w+|strumpets?|harlots?|whores?|sluts?|wench(es)?|(lewd|loose) wom[ae]n|a jew)\b/i;

/** Returns whether `text` defines a slur or uses an offensive racial term. */
export function isOffensive(text: string): boolean {
  return SLUR_LABEL_PATTERN.test(text) || RACIAL_TERM_PATTERN.test(text);
}

export function hasDatedWording(text: string): boolean {
  return DATED_TERM_PATTERN.test(text);
}
