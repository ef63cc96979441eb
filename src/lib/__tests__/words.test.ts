import * as fc from 'fast-check';

import { splitWords, tokenizeWords } from '../words';

describe('splitWords', () => {
  it.each([
    ['lower-cases words and drops punctuation', 'Oh, REALLY?!', ['oh', 'really']],
    ['keeps a contraction whole', "Don't go", ["don't", 'go']],
    ['straightens curly apostrophes', 'What’s new', ["what's", 'new']],
    ['drops quotation marks', "'hello' ‘there’", ['hello', 'there']],
    ['separates words at a hyphen', 'part-time', ['part', 'time']],
    ['keeps letters of any script', 'Zoë в Москве', ['zoë', 'в', 'москве']],
    ['composes combining accents', 'cafe\u0301', ['caf\u00e9']],
    ['keeps digits', 'the 42 bus', ['the', '42', 'bus']],
    ['keeps a number with separators whole', '1,000 at 5:30pm.', ['1,000', 'at', '5:30pm']],
    ['finds no word in punctuation or emoji', ' …?! 🙂 ❤️ ', []],
  ])('%s', (_description, text, expected) => {
    expect(splitWords(text)).toEqual(expected);
  });
});

describe('tokenizeWords', () => {
  it('gives UTF-16 offsets into the original text', () => {
    expect(tokenizeWords('🙂 It’s ok')).toEqual([
      { word: "it's", start: 3, end: 7 },
      { word: 'ok', start: 8, end: 10 },
    ]);
  });

  it('gives ranges that each hold exactly their word', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        for (const { word, start, end } of tokenizeWords(text)) {
          expect(splitWords(text.slice(start, end))).toEqual([word]);
        }
      }),
    );
  });
});
