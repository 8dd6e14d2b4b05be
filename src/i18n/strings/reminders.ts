export const en = {
  title: 'You’re up to bat',
  body: 'Five minutes of baseball Spanish and today is in the books.',
  channelName: 'Daily reminder',
};

export const es: typeof en = {
  title: 'Te toca batear',
  body: 'Cinco minutos de inglés y cumples la meta de hoy.',
  channelName: 'Recordatorio diario',
};
