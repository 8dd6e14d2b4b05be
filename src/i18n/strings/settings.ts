export const en = {
  title: 'Settings',
  groups: { learning: 'Learning', routine: 'Your routine', app: 'App', data: 'Your data' },
  direction: {
    title: 'Language · Idioma',
    current: 'I speak English and I’m learning Spanish',
    confirmTitle: 'Switch to learning English?',
    confirmMessage: 'The whole app changes to Spanish. You keep all your progress.',
    confirmTranslation: 'Toda la aplicación cambia a español. Conservas todo tu progreso.',
    confirm: 'Switch · Cambiar',
  },
  audioRate: { title: 'Audio speed', subtitle: 'Driving Mode has its own speed' },
  americanLife: {
    title: 'Show American Life',
    subtitle: 'See what your players learn about banks, rent and doctors',
  },
  reminder: {
    title: 'Daily reminder',
    subtitle: 'Only on days you haven’t met your goal',
    time: 'Reminder time',
    permissionDenied:
      'Notifications are off for Doble Play. Allow them in your phone’s settings, then turn the reminder on again.',
    openSystemSettings: 'Open phone settings',
    openFailed: 'We couldn’t open your phone’s settings.',
    schedulingFailed: 'We couldn’t update your reminders on this phone.',
    retry: 'Try again',
  },
  appearance: {
    title: 'Appearance',
    subtitle: 'Day game or night game',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  crashReports: { title: 'Crash reports', subtitle: 'This version sends nothing, on or off' },
  reset: { title: 'Reset all progress', subtitle: 'Erases your streak, XP, stars and notes' },
  about: {
    title: 'About Doble Play',
    subtitle: 'Version, privacy and credits',
    version: 'Version {{version}}',
    privacy: {
      title: 'Your privacy',
      collection:
        'We collect nothing. There are no accounts, ads or tracking, and the app never connects to the internet. Your progress and notes are stored on this phone.',
      backups:
        'On iPhone, they’re part of your own device backup. On Android, they stay out of cloud backups, but can move with a direct transfer to a new phone.',
    },
    content: {
      title: 'How the lessons were made',
      authorship:
        'An AI model wrote the phrases, dialogues and lessons, so they may have mistakes. When something sounds off, ask a teammate. American Life is general guidance, not legal, medical or financial advice.',
      voices: 'The voices are synthetic, and have no Dominican or Mexican accent.',
    },
    credits: {
      title: 'Credits',
      spanishVoice: {
        title: 'Spanish voice',
        credit: 'Mateo, by Mateo Cedillo, for RHVoice. Unlicense.',
      },
      englishVoices: {
        title: 'English voices',
        credit: 'BDL and CLB, for RHVoice. GNU GPL 2 or later.',
      },
      fonts: {
        title: 'Fonts',
        credit:
          'Pretendard, by Kil Hyung-jin, and Barlow Condensed, by the Barlow Project Authors. SIL Open Font License.',
      },
    },
  },
};

export const es: typeof en = {
  title: 'Ajustes',
  groups: { learning: 'Aprendizaje', routine: 'Tu rutina', app: 'Aplicación', data: 'Tus datos' },
  direction: {
    title: 'Idioma · Language',
    current: 'Hablo español y aprendo inglés',
    confirmTitle: '¿Cambiar y aprender español?',
    confirmMessage: 'Toda la aplicación cambia a inglés. Conservas todo tu progreso.',
    confirmTranslation: 'The whole app changes to English. You keep all your progress.',
    confirm: 'Cambiar · Switch',
  },
  audioRate: { title: 'Velocidad del audio', subtitle: 'El modo manejo tiene su propia velocidad' },
  americanLife: {
    title: 'Mostrar Vida en Estados Unidos',
    subtitle: 'Mira lo que aprenden tus jugadores sobre el banco, la renta y el médico',
  },
  reminder: {
    title: 'Recordatorio diario',
    subtitle: 'Solo si te falta la meta del día',
    time: 'Hora del aviso',
    permissionDenied:
      'Doble Play no tiene permiso para enviarte notificaciones. Actívalas en los ajustes del teléfono y vuelve a encender el recordatorio.',
    openSystemSettings: 'Abrir ajustes del teléfono',
    openFailed: 'No pudimos abrir los ajustes del teléfono.',
    schedulingFailed: 'No pudimos actualizar tus recordatorios en este teléfono.',
    retry: 'Reintentar',
  },
  appearance: {
    title: 'Apariencia',
    subtitle: 'Juego de día o de noche',
    system: 'Automática',
    light: 'Clara',
    dark: 'Oscura',
  },
  crashReports: {
    title: 'Informes de fallos',
    subtitle: 'Esta versión no envía nada, aunque los actives',
  },
  reset: {
    title: 'Borrar todo el progreso',
    subtitle: 'Tu racha, tus XP, tus favoritas y tus notas',
  },
  about: {
    title: 'Acerca de Doble Play',
    subtitle: 'Versión, privacidad y créditos',
    version: 'Versión {{version}}',
    privacy: {
      title: 'Tu privacidad',
      collection:
        'No recopilamos nada. No hay cuentas, anuncios ni rastreo, y la aplicación nunca se conecta a internet. Tu progreso y tus notas se guardan en este teléfono.',
      backups:
        'En iPhone, forman parte de tu propia copia de seguridad. En Android no se copian a la nube, pero pueden pasar a un teléfono nuevo con una transferencia directa.',
    },
    content: {
      title: 'Cómo se hicieron las lecciones',
      authorship:
        'Un modelo de inteligencia artificial escribió las frases, los diálogos y las lecciones, así que pueden tener errores. Si algo te suena raro, pregúntale a un compañero. Vida en Estados Unidos es una guía general, no asesoría legal, médica ni financiera.',
      voices: 'Las voces son sintéticas y no tienen acento dominicano ni mexicano.',
    },
    credits: {
      title: 'Créditos',
      spanishVoice: {
        title: 'Voz en español',
        credit: 'Mateo, de Mateo Cedillo, para RHVoice. Licencia Unlicense.',
      },
      englishVoices: {
        title: 'Voces en inglés',
        credit: 'BDL y CLB, para RHVoice. Licencia GNU GPL 2 o posterior.',
      },
      fonts: {
        title: 'Tipografías',
        credit:
          'Pretendard, de Kil Hyung-jin, y Barlow Condensed, de los autores del proyecto Barlow. Licencia SIL OFL 1.1.',
      },
    },
  },
};
