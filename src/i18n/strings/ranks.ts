export const en = {
  rookie: 'Rookie summer league',
  lowA: 'Low A',
  highA: 'High A',
  doubleA: 'Double A',
  tripleA: 'Triple A',
  majorLeagues: 'Major leagues',
  benchPlayer: 'Bench player',
  platoon: 'Platoon',
  starter: 'Starter',
  allStar: 'All-star',
  mvp: 'MVP',
  hallOfFame: 'Hall of fame',
};

export const es: typeof en = {
  rookie: 'Liga de verano',
  lowA: 'Clase A Baja',
  highA: 'Clase A Alta',
  doubleA: 'Doble A',
  tripleA: 'Triple A',
  majorLeagues: 'Grandes Ligas',
  benchPlayer: 'Jugador de banca',
  platoon: 'Titular por turnos',
  starter: 'Titular',
  allStar: 'Todos Estrellas',
  mvp: 'Más Valioso',
  hallOfFame: 'Salón de la Fama',
};
