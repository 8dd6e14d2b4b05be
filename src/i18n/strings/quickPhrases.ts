export const en = {
  title: 'Quick Phrases',
  subtitle: 'Say it, play it or show it, right when you need it.',
  painTitle: 'Where does it hurt?',
  painSubtitle: 'Point to it and hear it in both languages',
  situations: 'Situations',
  essentials: 'Always at hand',
  emergency: {
    title: 'Call 911 first',
    message: 'Don’t wait to find the words. Say “Spanish” to get an interpreter on the line.',
  },
  study: { title: 'Be ready next time', practice: 'Practice', drive: 'Drive', listen: 'Listen' },
};

export const es: typeof en = {
  title: 'Frases rápidas',
  subtitle: 'Dila, escúchala o muéstrala justo cuando te hace falta.',
  painTitle: '¿Dónde te duele?',
  painSubtitle: 'Señálalo y escúchalo en los dos idiomas',
  situations: 'Situaciones',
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
