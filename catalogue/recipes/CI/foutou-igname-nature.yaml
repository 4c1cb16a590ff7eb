title: {fr: Foutou igname, en: Yam foutou}
aliases: [foutou d’igname]
summary:
  fr: L’igname pilée du centre et de l’est du pays, blanche et souple, servie avec toutes les sauces.
  en: The pounded yam of the centre and east of the country, white and supple, served with any sauce.
type: side
servings: 4
minutes: 50
frequency: everyday
keeps: 0
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 1.2 kg yam
  - 1.5 l water
steps:
  - fr: Pelez l’igname, taillez-la en gros quartiers et faites-la bouillir 25 min dans l’eau, sans sel. Égouttez en gardant un bol d’eau de cuisson.
    en: Peel the yam, cut it into large wedges and boil it in the water, unsalted, for 25 min. Drain, saving a bowl of the cooking water.
  - fr: Écrasez les morceaux encore chauds un à un au mortier, puis pilez 10 min en humectant d’eau de cuisson, jusqu’à ce que la pâte s’étire. Un robot convient aussi.
    en: Crush the pieces one by one in a mortar while hot, then pound for 10 min, moistening with cooking water, until the mass stretches. A food processor also works.
  - fr: Arrondissez une part par convive et servez sans attendre.
    en: Round off a portion for each person and serve without delay.
