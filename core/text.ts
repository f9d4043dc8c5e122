/** Text as people type it in Hebrew and English, made comparable and safe to lay out. */
const INVISIBLE = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const FINAL_LETTERS: Record<string, string> = { ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ' };

export const MAX_QUERY_LENGTH = 100;

/** Drops the direction marks that come along with pasted text. */
export const stripMarks = (text: string): string => text.replace(INVISIBLE, '');

/**
 * The form in which every search compares text: lower case, without niqqud, accents, final letters
 * or double quotes, with one kind of apostrophe, and with dashes as spaces.
 */
export function fold(text: string): string {
  return (
    stripMarks(text)
      .replace(/["“”„״″]/g, '')
      .replace(/[’‘׳`´′]/g, "'")
      .normalize('NFKD')
      .toLowerCase()
      // The maqaf lies inside the niqqud range, so it becomes a space first.
      .replace(/[-\u05be\u2010-\u2015]/g, ' ')
      .replace(/[\u0300-\u036f\u0591-\u05c7]/g, '')
      .replace(/''|"/g, '')
      .replace(/[ךםןףץ]/g, (letter) => FINAL_LETTERS[letter] ?? letter)
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** Keeps a range, size or phone number in left-to-right order inside Hebrew. */
export const ltr = (text: string): string => `\u2066${text}\u2069`;

/** Keeps someone's own words, in either script, from reordering the sentence around them. */
export const isolate = (text: string): string => `\u2068${text}\u2069`;

/**
 * A text with any Hebrew or Arabic of its own runs right to left, also when it opens with a brand's
 * name. One with no letters has no direction.
 */
export function directionOfText(text: string): 'rtl' | 'ltr' | undefined {
  const own = text.replace(/\u2068.*?\u2069/g, '');
  if (/[\u05d0-\u06ff]/.test(own)) return 'rtl';
  return /[a-z\u0400-\u04ff]/i.test(own) ? 'ltr' : undefined;
}

/** Isolates the board sizes and ranges in someone's text, or Hebrew would draw 6'2 as 2'6. */
export const keepFiguresInOrder = (text: string): string =>
  text.replace(/\d{1,2}['’׳]\d{1,2}["”״]?|\d[\d.:]{0,5}(?:–| [-–] )\d[\d.:]{0,4}\b/g, ltr);
