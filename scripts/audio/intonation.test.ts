import { endsInYesNoQuestion, splitIntoSegments } from './intonation';

describe('endsInYesNoQuestion', () => {
  it.each([
    'Are you tired?',
    'Ready?',
    'Do you know what time it is?',
    "When I'm late, do I call?",
    'What a day. Is it over?',
  ])('is true for "%s"', (text) => {
    expect(endsInYesNoQuestion(text)).toBe(true);
  });

  it.each([
    'Do it now.',
    "What's the count?",
    'And where does it hurt?',
    'Since when?',
    'Coach, who covers second?',
    "What's wrong, kid?",
    'Checking or savings?',
  ])('is false for "%s"', (text) => {
    expect(endsInYesNoQuestion(text)).toBe(false);
  });
});

describe('splitIntoSegments', () => {
  it('ends an English segment after each question', () => {
    expect(splitIntoSegments('Hi. Do you have a minute? Sit down.', 'en')).toEqual([
      { text: 'Hi. Do you have a minute?', hasFinalRise: true },
      { text: 'Sit down.', hasFinalRise: false },
    ]);
  });

  it('keeps Spanish text in one segment without a rise', () => {
    expect(splitIntoSegments('¿Listo? ¿Seguro?', 'es')).toEqual([
      { text: '¿Listo? ¿Seguro?', hasFinalRise: false },
    ]);
  });
});
