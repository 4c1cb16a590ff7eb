title: {fr: Mutakura, en: Mutakura}
aliases: [inkobe]
summary:
  fr: Maïs, pois bambara, niébé et arachides bouillis ensemble, la provision des voyages et des longues journées.
  en: Maize, Bambara beans, cowpeas and peanuts boiled together, provisions for journeys and long days.
type: main
meals: [breakfast, lunch]
servings: 4
minutes: 150
frequency: sometimes
keeps: 3
freezes: true
goes_with: [zw-maheu]
advance:
  hours: 12
  fr: Mettez le maïs sec et les pois bambara à tremper.
  en: Put the dried maize and Bambara beans to soak.
art: {vessel: enamel, plating: crown, base: beans brown, toppings: [chickpeas cream, peanut]}
ingredients:
  - 170 g dried_maize
  - 120 g bambara_beans
  - 2 l water
  - 80 g black_eyed_peas
  - 80 g raw_peanuts
  - salt
steps:
  - fr: Égouttez le maïs et les pois bambara et faites-les cuire dans l’eau, 10 min à gros bouillons puis 1 h 10 à feu moyen.
    en: Drain the maize and Bambara beans and cook them in the water, 10 min at a hard boil then 1 h 10 over medium heat.
  - fr: Ajoutez le niébé et les arachides, qui cuisent plus vite, et continuez 50 min.
    en: Add the black-eyed beans and peanuts, which cook faster, and continue for 50 min.
  - fr: Salez et laissez le jus brun se réduire 10 min, jusqu’à ce qu’il enrobe les grains.
    en: Season and let the brown liquid reduce for 10 min, until it glazes the grains.
