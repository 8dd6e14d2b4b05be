export const en = {
  corruptTitle: 'Rain delay',
  corruptMessage:
    'We couldn’t read or save your progress. Nothing has been erased. Check that your phone has free space, then try again.',
  newerVersionTitle: 'Update the app',
  newerVersionMessage:
    'Your progress was saved by a newer version of Doble Play. It’s untouched, and it will open once you update.',
  retry: 'Retry',
  retryFailed: 'That didn’t work yet.',
  reset: 'Reset progress',
  resetTitle: 'Erase all progress?',
  resetMessage: 'Your streak, XP, stars and notes will be gone for good.',
  resetWord: 'RESET',
  resetFieldLabel: 'Type {{word}} to confirm',
  resetConfirm: 'Erase everything',
};

export const es: typeof en = {
  corruptTitle: 'Juego detenido',
  corruptMessage:
    'No pudimos leer o guardar tu progreso. No se ha borrado nada. Revisa que tu teléfono tenga espacio y vuelve a intentar.',
  newerVersionTitle: 'Actualiza la aplicación',
  newerVersionMessage:
    'Tu progreso se guardó con una versión más nueva de Doble Play. Está intacto y se abrirá cuando actualices.',
  retry: 'Reintentar',
  retryFailed: 'Todavía no funciona.',
  reset: 'Borrar el progreso',
  resetTitle: '¿Borrar todo tu progreso?',
  resetMessage: 'Perderás para siempre tu racha, tus XP, tus favoritas y tus notas.',
  resetWord: 'BORRAR',
  resetFieldLabel: 'Escribe {{word}} para confirmar',
  resetConfirm: 'Borrar todo',
};
