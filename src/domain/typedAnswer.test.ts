import fc from 'fast-check';

import { normalizeText } from './text';
import { findMatchingAnswer, isTypedAnswerCorrect, MAX_TYPED_ANSWER_LENGTH } from './typedAnswer';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };

function testCases(name: string, cases: [string[], string, boolean][]) {
  describe(name, () => {
    it.each(cases)('with %j accepted, %j is correct: %s', (acceptedAnswers, input, expected) => {
      expect(isTypedAnswerCorrect(input, acceptedAnswers)).toBe(expected);
    });
  });
}

testCases('normalization', [
  [['¡Mía!'], 'mia', true],
  [['¡Mía!'], 'mio', false],
  [["I'm in"], 'I’m in', true],
  [['la línea'], 'LINEA', true],
  [['el lanzador', 'el pícher'], 'picher', true],
  [['changeup'], 'change-up', true],
  [['el baño'], 'el ban\u0303o', true],
  [['to run'], '  run ', true],
  [['¡Mía!'], '¡!', false],
]);

testCases('typo tolerance', [
  [['cambio'], 'canbio', true],
  [['cambio'], 'canvio', false],
  [['curva'], 'curba', false],
  [['la curva'], 'la curba', true],
  [['la curva'], 'curba', false],
]);

testCases('English contractions', [
  [["I'm in"], 'I am in', true],
  [['I am in'], 'im in', true],
  [["I can't"], 'I cannot', true],
  [["It won't hurt."], 'it will not hurt', true],
  [["I don't understand."], 'I do not undrstand', true],
  [["Let's go!"], 'let us go', true],
  [["He's got it."], 'he has got it', true],
  [["It isn't fair."], 'it’s not fair', true],
  [["Why'd you swing?"], 'why did you swing', true],
  [["I'm in"], "I'm on", false],
  [['He is out.'], 'he has out', false],
]);

testCases('digits in English', [
  [['Two outs!'], '2 outs', true],
  [['Two outs!'], '3 outs', false],
  [['Ball four!'], 'ball 4', true],
  [['Three sets of ten.'], '3 sets of 10', true],
  [['I went two for four.'], 'I went 2 for 4', true],
  [['I went two for four.'], 'I went 4 for 2', false],
  [['two-seamer'], '2 seamer', true],
  [["It's three and oh."], 'its 3 and 0', true],
  [['ninety-five'], '95', true],
  [['forty'], '40', true],
  [['Call 911!'], 'call 911', true],
]);

testCases('digits in Spanish', [
  [['¡Dos outs!'], '2 outs', true],
  [['¡Dos outs!'], '3 outs', false],
  [['Me falta una serie.'], 'me falta 1 serie', true],
  [['Descansa un minuto.'], 'descansa 1 minuto', true],
  [['veintidós'], '22', true],
  [['noventa y cinco'], '95', true],
]);

it('refuses input above MAX_TYPED_ANSWER_LENGTH', () => {
  expect(isTypedAnswerCorrect('mia'.padEnd(MAX_TYPED_ANSWER_LENGTH + 1), ['¡Mía!'])).toBe(false);
});

it('returns the spelling of an exact match rather than that of an earlier near match', () => {
  expect(findMatchingAnswer('el pitcher', ['el pícher', 'el pitcher'])).toBe('el pitcher');
});

describe('for any text', () => {
  const word = fc.string({
    unit: fc.constantFrom(...'abcdemnstáéíñü'),
    minLength: 1,
    maxLength: 8,
  });
  const phrase = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' '));

  it('normalization is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('case, decomposed accents, punctuation and spacing do not matter', () => {
    fc.assert(
      fc.property(phrase, (answer) => {
        const input = ` ¿${answer.toUpperCase().normalize('NFD').replaceAll(' ', ' - ')}?! `;
        expect(isTypedAnswerCorrect(input, [answer])).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('two extra letters are wrong', () => {
    fc.assert(
      fc.property(word, (answer) => {
        expect(isTypedAnswerCorrect(`${answer}zz`, [answer])).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
