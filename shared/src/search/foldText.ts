/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
}

const UNSPLIT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g')
const ACCENTS = /[\u0300-\u036f]/g
// Typed or left out at will, as in "O'Brien St." and "Kaʻanapali".
const OPTIONAL_MARKS = /['’‘ʻ.]/g

/** Text as a search compares it: without case, accents, apostrophes or full stops. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(OPTIONAL_MARKS, '')
    .replace(UNSPLIT_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
}

export function searchWords(query: string): string[] {
  return [...new Set(foldText(query).split(/[\s,\-–—]+/))].filter(Boolean)
}
