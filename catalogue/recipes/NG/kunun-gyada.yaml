title: {fr: Kunun gyada, en: Kunun gyada}
aliases: [kunu gyada, groundnut gruel]
summary:
  fr: Bouillie blanche de lait d’arachide et de riz, acidulée au tamarin, pour le matin et les soirs de ramadan.
  en: A white gruel of peanuts and rice sharpened with tamarind, for mornings and Ramadan evenings.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: regional
occasions: [iftar, suhoor]
keeps: 1
goes_with: [ng-akara, ng-masa]
advance:
  hours: 4
  fr: Faites tremper séparément les arachides et le riz.
  en: Soak the peanuts and the rice separately.
art: {vessel: calabash, plating: pool, base: porridge cream, toppings: [peanut]}
ingredients:
  - 160 g raw_peanuts
  - 120 g short_grain_rice
  - 25 g tamarind
  - 4 tbsp sugar
  - 1.3 l water
steps:
  - fr: Mixez les arachides égouttées avec les trois quarts de l’eau et filtrez dans un linge. Mixez grossièrement le riz avec le reste.
    en: Blend the drained peanuts with three-quarters of the water and strain through a cloth. Coarsely blend the rice with the rest.
  - fr: Faites frémir le jus d’arachide 10 min en le surveillant, car il déborde vite.
    en: Simmer the peanut liquid for 10 min, watching it, as it quickly boils over.
  - fr: Versez le riz en remuant et cuisez 12 min à feu doux, jusqu’à ce que les brisures soient tendres.
    en: Stir in the rice and cook over low heat for 12 min, until the fragments are tender.
  - fr: Malaxez le tamarin dans un peu d’eau chaude. Ajoutez son jus filtré hors du feu, avec le sucre.
    en: Work the tamarind in a little hot water. Add its strained juice off the heat, with the sugar.
