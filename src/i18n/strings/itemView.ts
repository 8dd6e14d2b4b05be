export const en = {
  play: 'Play',
  slow: 'Slow',
  swap: 'Show the {{language}} in large type',
};

export const es: typeof en = {
  play: 'Escuchar',
  slow: 'Despacio',
  swap: 'Ver en grande el {{language}}',
};
