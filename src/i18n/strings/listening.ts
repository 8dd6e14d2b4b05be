export const en = {
  header: 'Listening · {{source}}',
  prompt: 'What does it mean?',
  clipName: 'the question',
  heard: 'You heard *{{text}}*',
  meaning: 'It means *{{text}}*',
  summaryPerfect: 'Nothing got past you',
  summaryGood: 'Good ear',
  summaryLow: 'Keep listening',
  summarySubtitle: 'Listening practice complete',
};

export const es: typeof en = {
  header: 'Afina el oído · {{source}}',
  prompt: '¿Qué quiere decir?',
  clipName: 'la pregunta',
  heard: 'Escuchaste *{{text}}*',
  meaning: 'Quiere decir *{{text}}*',
  summaryPerfect: 'No se te fue ni una',
  summaryGood: 'Tienes buen oído',
  summaryLow: 'Sigue escuchando',
  summarySubtitle: 'Terminaste la práctica',
};
