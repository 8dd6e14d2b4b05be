export const en = {
  promoted: 'You got called up',
  prestigeRaised: 'You moved up the roster',
  score: 'Score',
  xpEarned: 'XP earned',
  again: 'Again',
  missed_one: 'Work on this one',
  missed_other: 'Work on these',
  outcomeCorrect: 'Question {{number}}: correct',
  outcomeWrong: 'Question {{number}}: wrong',
  xpToNextRank: '{{xp, number}} XP to {{rank}}',
  rankProgress: 'Progress to the next level',
};

export const es: typeof en = {
  promoted: '¡Te subieron!',
  prestigeRaised: '¡Ganaste un puesto mejor!',
  score: 'Aciertos',
  xpEarned: 'XP ganados',
  again: 'Otra vez',
  missed_one: 'Repasa esta',
  missed_other: 'Repasa estas',
  outcomeCorrect: 'Pregunta {{number}}: correcta',
  outcomeWrong: 'Pregunta {{number}}: incorrecta',
  xpToNextRank: '{{xp, number}} XP para {{rank}}',
  rankProgress: 'Avance al próximo nivel',
};
