title: {fr: Madidat hilba, en: Madidat hilba}
aliases: [madeeda hilba, مديدة حلبة]
summary:
  fr: Bouillie lactée au fenugrec, douce et un peu amère, donnée le matin aux jeunes mères.
  en: A milky fenugreek porridge, sweet and faintly bitter, given to new mothers in the morning.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: sometimes
keeps: 2
art: {vessel: clay, plating: pool, base: porridge cream, toppings: [butter]}
ingredients:
  - 4 tsp fenugreek | en graines | whole seeds
  - 600 ml water
  - 110 g wheat_flour
  - 600 ml milk
  - 60 g sugar
  - 1 tbsp ghee
steps:
  - fr: Faites gonfler le fenugrec 15 min dans l’eau bouillante.
    en: Plump the fenugreek in the boiling water for 15 min.
  - fr: Fouettez la farine dans le lait froid et versez dans la casserole à travers une passoire.
    en: Whisk the flour into the cold milk and pour into the pan through a sieve.
  - fr: Tournez 10 min à feu doux, jusqu’à ce que le goût de cru ait disparu, puis ajoutez le sucre.
    en: Stir over low heat for 10 min, until the raw taste has gone, then add the sugar.
  - fr: Coulez dans des assiettes et faites fondre le ghee à la surface.
    en: Pour onto plates and melt the ghee on the surface.
