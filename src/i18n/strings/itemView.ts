export const en = {
  play: 'Play',
  slow: 'Slow',
  swap: 'Show the {{language}} large',
};

export const es: typeof en = {
  play: 'Escuchar',
  slow: 'Despacio',
  swap: 'Ver en grande el {{language}}',
};
