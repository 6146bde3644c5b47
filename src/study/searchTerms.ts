const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
/** Many textbooks print "eigen value" and "eigen-vector". */
const DETACHED_EIGEN_PREFIX = /\beigen[\s-]+(?=v)/g;
const WORDS = /[a-z]+|\d+/g;

/** Group 1 is the stem. The minimum lengths leave "string" and "gas" whole. */
const INFLECTION_PATTERNS = [
  /^([a-z]{2,}([mnpt]))\2ing$/,
  /^([a-z]{4,})(?:ing|ies)$/,
  /^([a-z]{3,})s$/,
];

/** Forms of one word that removing a suffix does not unify. */
const EQUIVALENT_STEMS = [
  ['matrix', 'matrice'],
  ['vertex', 'vertice'],
  ['maximum', 'maxima'],
  ['minimum', 'minima'],
  ['colour', 'color'],
];

export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .toLowerCase()
    .replace(DETACHED_EIGEN_PREFIX, 'eigen')
    .trim();
}

export function splitWords(normalizedText: string): string[] {
  return normalizedText.match(WORDS) ?? [];
}

function stemWord(word: string): string {
  const pattern = INFLECTION_PATTERNS.find((candidate) => candidate.test(word));
  return pattern ? word.replace(pattern, '$1') : word;
}

/** An indexed word matches `queryWord` if it starts with any of the returned prefixes. */
export function listSearchPrefixes(queryWord: string): string[] {
  const stem = stemWord(queryWord);
  return EQUIVALENT_STEMS.find((stems) => stems.includes(stem)) ?? [stem];
}
