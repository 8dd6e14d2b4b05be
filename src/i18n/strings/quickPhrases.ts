export const en = {
  title: 'Quick Phrases',
  painSubtitle: 'Point to it and hear it in both languages',
  essentials: 'Always at hand',
  emergency: {
    title: 'Call 911 first',
    message: 'Don’t wait to find the words. Call now, then use these phrases.',
  },
  study: { title: 'Be ready next time', practice: 'Practice', drive: 'Drive', listen: 'Listen' },
};

export const es: typeof en = {
  title: 'Frases rápidas',
  painSubtitle: 'Señálalo y escúchalo en los dos idiomas',
  essentials: 'Siempre a mano',
  emergency: {
    title: 'Primero llama al 911',
    message: 'No esperes a encontrar las palabras. Di “Spanish” y te ponen un intérprete.',
  },
  study: {
    title: 'Prepárate para la próxima',
    practice: 'Practicar',
    drive: 'Modo manejo',
    listen: 'Afina el oído',
  },
};
