export const en = {
  steps: { vocabulary: 'Vocabulary', dialogue: 'Dialogue', quiz: 'Quiz' },
  cardPosition: '{{category}} · {{number}} of {{total}}',
  flipHint: 'Say it, then tap to flip',
  flipBackHint: 'Flips the card back',
  flip: 'Flip the card',
  next: 'Next',
  nextLine: 'Next line',
  startQuiz: 'Start the quiz',
  summaryPerfect: 'Perfect game',
  summaryGood: 'Good day at the plate',
  summaryLow: 'Good reps',
  summarySubtitle: 'Training complete',
};

export const es: typeof en = {
  steps: { vocabulary: 'Vocabulario', dialogue: 'Diálogo', quiz: 'Prueba' },
  cardPosition: '{{category}} · {{number}} de {{total}}',
  flipHint: 'Dilo y toca para voltear',
  flipBackHint: 'Voltea la tarjeta otra vez',
  flip: 'Voltear la tarjeta',
  next: 'Siguiente',
  nextLine: 'Siguiente línea',
  startQuiz: 'Empezar la prueba',
  summaryPerfect: 'Juego perfecto',
  summaryGood: 'Buen día con el bate',
  summaryLow: 'Así se practica',
  summarySubtitle: 'Terminaste el entrenamiento',
};
