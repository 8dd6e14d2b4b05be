export const en = {
  title: 'Baseball is spoken in two languages',
  subtitle: 'Free, with no account and no internet.',
  cardTitle: 'I speak English',
  cardSubtitle: 'I want to learn Spanish',
  exampleBase: 'Good eye!',
  exampleTarget: '¡Buen ojo!',
};

export const es: typeof en = {
  title: 'El béisbol se habla en dos idiomas',
  subtitle: 'Gratis, sin cuenta y sin internet.',
  cardTitle: 'Hablo español',
  cardSubtitle: 'Quiero aprender inglés',
  exampleBase: '¡La tengo!',
  exampleTarget: 'I got it!',
};
