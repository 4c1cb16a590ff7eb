title: {fr: Akassa, en: Akassa}
summary:
  fr: Pâte acidulée d’amidon de maïs fermenté, prise en gelée tendre et servie tiède ou froide.
  en: A tangy paste of fermented maize starch, set to a soft jelly and served warm or cold.
type: side
servings: 4
minutes: 55
frequency: everyday
keeps: 2
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 450 g fermented_maize_starch
  - 1.1 l water
steps:
  - fr: Dissolvez l’amidon de maïs fermenté dans un tiers de l’eau et versez-le dans le reste, bouillant.
    en: Dissolve the fermented maize starch in a third of the water and pour it into the rest, boiling.
  - fr: Battez 15 min à feu doux, jusqu’à ce que la pâte devienne brillante et lourde.
    en: Beat for 15 min on a low flame, until the paste grows shiny and heavy.
  - fr: Coulez-la dans des tasses rincées et attendez 30 min avant de démouler.
    en: Run it into rinsed cups and wait 30 min before turning out.
