export const en = {
  position: 'Question {{number}} of {{total}}',
  correctTitle: 'Base hit!',
  wrongTitle: 'Swing and a miss',
  pickedMeaning: 'That means “{{text}}”',
  correctAnswer: 'The call is *{{text}}*',
  optionCorrect: '{{text}}, correct',
  optionWrong: '{{text}}, wrong',
};

export const es: typeof en = {
  position: 'Pregunta {{number}} de {{total}}',
  correctTitle: '¡Buen batazo!',
  wrongTitle: 'Abanicaste',
  pickedMeaning: 'Eso significa “{{text}}”',
  correctAnswer: 'La correcta es *{{text}}*',
  optionCorrect: '{{text}}, correcta',
  optionWrong: '{{text}}, incorrecta',
};
