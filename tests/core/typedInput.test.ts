import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { register, verifyCode } from '../../core/accounts/endpoints';
import { toIdentifier } from '../../core/accounts/identifier';
import { alertFields } from '../../core/alerts/endpoints';
import { dialUrl, toBusinessPhone } from '../../core/businesses/phone';
import { formatNumber } from '../../core/format';
import { feetAndInches } from '../../core/market/boardLength';
import { listingFields } from '../../core/market/endpoints';
import { displayPhone, toE164 } from '../../core/phone';
import { directionOfText, fold, keepFiguresInOrder, ltr, stripMarks } from '../../core/text';
import { parse } from '../../core/validation';
import { chatLinks } from '../../core/whatsapp';

/** The clean value of one field, or the key of its message. */
function read(schema, field, typed) {
  const parsed = parse(schema.pick([field]), { [field]: typed });
  return parsed.ok ? parsed.value[field] : parsed.fields[field].key;
}

describe('phone numbers and emails', () => {
  it.each([
    '050-234-5678',
    '+972 050 234 5678',
    '\u202a+972 50-234-5678\u202c',
    '\u200e0502345678\u200f',
    '00972502345678',
    '972502345678',
  ])('reads %j', (typed) => {
    expect(toE164(typed)).toBe('+972502345678');
  });

  it('takes a foreign number, and refuses what is not a number', () => {
    expect(toE164('+44 7400 123456')).toBe('+447400123456');
    expect(['050-234', 'call 0502345678', '', '*2700'].map(toE164)).toEqual([
      null,
      null,
      null,
      null,
    ]);
  });

  it('reads back any mobile number as it shows it', () => {
    expect(displayPhone('+972502345678')).toBe('050-234-5678');
    fc.assert(
      fc.property(fc.stringMatching(/^\+9725[0248][2-9]\d{6}$/), (number) => {
        expect(toE164(ltr(displayPhone(number)))).toBe(number);
      }),
    );
  });

  it('takes an email in any case, with spaces and direction marks around it', () => {
    expect(toIdentifier(' Dana@Example.COM \u200f')).toBe('dana@example.com');
    expect(
      ['dana@', 'a@b.co,c@d.co', 'dana@example.com\nBcc: x@example.com'].map(toIdentifier),
    ).toEqual([null, null, null]);
  });

  it.each([
    ['03-523-4567', 'tel:+97235234567'],
    ['1-700-50-60-70', 'tel:1700506070'],
    ['*2700', 'tel:*2700'],
    ['2700*', 'tel:*2700'],
  ])('dials a business on %s', (typed, url) => {
    expect(dialUrl(toBusinessPhone(typed))).toBe(url);
    expect(toBusinessPhone(displayPhone(toBusinessPhone(typed)))).toBe(toBusinessPhone(typed));
  });

  it('takes a code with a space in it', () => {
    expect(read(verifyCode.input, 'code', '012 345')).toBe('012345');
  });
});

describe('numbers', () => {
  it.each([
    ['1,200', 1200],
    ['₪1200', 1200],
    ['1 200 ש"ח', 1200],
    ['0', 0],
    ['', 'market.priceNeeded'],
    ['₪', 'form.notNumber'],
    ['1.200', 'form.ambiguousNumber'],
    ['2.000', 'form.ambiguousNumber'],
    ['12,50', 'form.notNumber'],
    ['100,001', 'form.tooBig'],
    ['-5', 'form.tooSmall'],
  ])('reads the price %j as %j', (typed, result) => {
    expect(read(listingFields, 'priceIls', typed)).toBe(result);
  });

  it('reads back any price and any board length as they are shown', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 100_000 }),
        fc.integer({ min: 36, max: 216 }),
        (price, inches) => {
          expect(read(listingFields, 'priceIls', `${formatNumber(price)} ₪`)).toBe(price);
          expect(read(listingFields, 'lengthIn', feetAndInches(inches))).toBe(inches);
        },
      ),
    );
  });

  it.each([
    ['6’2”', 74],
    ['6׳2', 74],
    ['6.2', 74],
    ['5.10', 70],
    ['9', 108],
    ['', null],
    ['188', 'market.badLength'],
    ["6'12", 'market.badLength'],
  ])('reads the board length %j as %j', (typed, result) => {
    expect(read(listingFields, 'lengthIn', typed)).toBe(result);
  });

  it('reads an alert height with a decimal comma', () => {
    expect(read(alertFields, 'minWaveM', '1,2')).toBe(1.2);
  });
});

describe('text', () => {
  it('folds niqqud, final letters, quotes and the maqaf', () => {
    expect(fold('גַּלְשָׁן')).toBe(fold('גלשן'));
    expect(fold('גלשנים')).toContain(fold('גלשן'));
    expect(["6'2", '6’2”', '6׳2', "6'2''"].map(fold)).toEqual(Array(4).fill("6'2"));
    expect(fold('תל־אביב')).toBe('תל אביב');
  });

  it('folds the same with or without niqqud and direction marks, and folds only once', () => {
    const letters = fc.array(
      fc.tuple(
        fc.constantFrom(...'אבגךםןשת aZé6׳-'),
        fc.constantFrom('', '\u05b7', '\u05bc', '\u200f'),
      ),
    );
    fc.assert(
      fc.property(letters, (pairs) => {
        const folded = fold(pairs.flat().join(''));
        expect(folded).toBe(fold(pairs.map(([letter]) => letter).join('')));
        expect(fold(folded)).toBe(folded);
      }),
    );
  });

  it('isolates sizes and ranges inside what people wrote, and changes nothing else', () => {
    expect(keepFiguresInOrder(`גלשן 6'2", פתוח 7:00 - 18:00.`)).toBe(
      `גלשן ${ltr(`6'2"`)}, פתוח ${ltr('7:00 - 18:00')}.`,
    );
    fc.assert(fc.property(fc.string(), (text) => stripMarks(keepFiguresInOrder(text)) === text));
  });

  it('carries any line whole into both WhatsApp links', () => {
    expect(chatLinks('+972502345678', 'Fish & fins #1').web).toBe(
      'https://wa.me/972502345678?text=Fish%20%26%20fins%20%231',
    );
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (line) => {
        for (const link of Object.values(chatLinks('+972502345678', line)))
          expect(new URL(link).searchParams.get('text')).toBe(line);
      }),
    );
  });
});

describe('any schema', () => {
  const account = {
    identifier: 'a@example.com',
    password: 'long enough',
    displayName: 'Dana',
    accountType: 'personal',
  };

  it('drops the keys that it does not declare', () => {
    expect(parse(register.input, { ...account, role: 'moderator', constructor: 1 })).toEqual({
      ok: true,
      value: account,
    });
  });

  it.each(['a\0b', 'half \ud83c'])('refuses text that cannot be stored: %j', (displayName) => {
    expect(parse(register.input, { ...account, displayName }).fields.displayName.key).toBe(
      'form.badCharacters',
    );
  });

  it('answers any JSON in any field without throwing', () => {
    const fields = Object.fromEntries(
      Object.keys(listingFields.fields).map((name) => [name, fc.jsonValue()]),
    );
    fc.assert(
      fc.property(
        fc.oneof(fc.jsonValue(), fc.record(fields, { requiredKeys: [] })),
        (input) => parse(listingFields, input).ok === false,
      ),
    );
  });
});

it.each([
  ['Lost Driver 6\'2" כמו חדש!', 'rtl'],
  ['Joined your ride: \u2068דנה\u2069', 'ltr'],
  ['1,200 ₪', undefined],
])('lays %s out as %s', (text, direction) => {
  expect(directionOfText(text)).toBe(direction);
});
