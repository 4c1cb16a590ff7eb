title: {fr: Tapioca au lait, en: Milky tapioca}
summary:
  fr: Bouillie translucide de manioc au lait en poudre, douce pour les matins de pluie.
  en: A translucent cassava porridge made with powdered milk, gentle on rainy mornings.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
art: {vessel: bowl, plating: pool, base: porridge cream, finish: spice}
ingredients:
  - 150 g tapioca
  - 1.1 l water
  - 70 g milk_powder
  - 50 g sugar
  - 1 pinch nutmeg
steps:
  - fr: Faites gonfler le tapioca 10 min dans les trois quarts de l’eau, à froid.
    en: Let the tapioca swell for 10 min in three quarters of the water, cold.
  - fr: Portez sur feu moyen et remuez 12 min, jusqu’à ce que les grains n’aient plus de point blanc.
    en: Set over medium heat and stir for 12 min, until the grains lose their white centres.
  - fr: Dissolvez le lait en poudre et le sucre dans l’eau restante, versez dans la casserole et chauffez 2 min. Râpez la muscade dessus.
    en: Dissolve the milk powder and sugar in the remaining water, pour into the pan and heat for 2 min. Grate the nutmeg over.
