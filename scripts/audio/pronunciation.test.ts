import { createRespeller } from './pronunciation';

const respell = createRespeller({
  out: 'aut',
  strike: 'estráik',
  use: 'yous',
  'use it': 'yous it now',
  yous: 'unexpected',
  ERA: 'ee ar ay',
  'Jr.': 'junior',
});

describe('createRespeller', () => {
  it('replaces every occurrence of a word', () => {
    expect(respell('un strike, otro strike')).toBe('un estráik, otro estráik');
  });

  it('keeps an initial capital', () => {
    expect(respell('¡Strike!')).toBe('¡Estráik!');
  });

  it.each(['dugout', 'outfield', 'outé', 'out2'])('does not match inside %s', (word) => {
    expect(respell(word)).toBe(word);
  });

  it('matches a key with capitals only as written', () => {
    expect(respell('his ERA, an era')).toBe('his Ee ar ay, an era');
  });

  it('prefers the longest key', () => {
    expect(respell('use it')).toBe('yous it now');
  });

  it('does not respell a respelling', () => {
    expect(respell('use')).toBe('yous');
  });

  it('treats punctuation in a key as text', () => {
    expect(respell('Jr. and Jrs')).toBe('Junior and Jrs');
  });
});
