title: {fr: Ogi, en: Ogi}
aliases: [akamu, pap, eko mimu]
summary:
  fr: Bouillie lisse et acidulée de maïs fermenté, le premier repas des petits comme des grands.
  en: Smooth, tangy fermented maize pap, the first meal of the day for young and old.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 12
frequency: everyday
occasions: [iftar, suhoor]
keeps: 0
goes_with: [ng-akara, ng-moi-moi]
art: {vessel: bowl, plating: pool, base: porridge yellow, sauce: creamy white, finish: sugar}
ingredients:
  - 300 g fermented_maize_starch
  - 1.2 l water
  - 3 tbsp sugar
  - 160 ml evaporated_milk optional
steps:
  - fr: Écrasez l’amidon de maïs fermenté dans un peu de l’eau, froide, jusqu’à obtenir un liquide épais et sans grumeaux.
    en: Mash the fermented maize starch with a little of the water, cold, to a thick, lump-free slurry.
  - fr: Faites bouillir le reste de l’eau et versez-le dessus en filet, en tournant ; la bouillie prend d’un coup.
    en: Boil the rest of the water and pour it on in a stream, stirring; the pap sets all at once.
  - fr: Passez-la 3 min sur feu doux, jusqu’à ce qu’elle brille. Ajoutez le sucre et dessinez une spirale de lait concentré non sucré dans chaque bol.
    en: Set it over low heat for 3 min, until glossy. Stir in the sugar and swirl the evaporated milk into each bowl.
