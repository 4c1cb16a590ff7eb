title: {fr: Chechebsa, en: Chechebsa}
aliases: [kita firfir, caccabsaa]
summary:
  fr: Galette émiettée dans du beurre au berbéré et arrosée de miel, le petit-déjeuner oromo adopté partout.
  en: Flatbread torn into berbere butter and drizzled with honey, the Oromo breakfast now eaten everywhere.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: everyday
keeps: 0
goes_with: [et-shai, et-buna]
same_as: er-kitcha-fitfit
art: {vessel: bowl, plating: pile, toppings: [chips rust], finish: syrup}
ingredients:
  - 260 g wheat_flour
  - 350 ml water
  - 1 tsp vegetable_oil
  - 3 tbsp niter_kibbeh
  - 1 tbsp berbere
  - 2 tbsp honey optional
  - 0.5 tsp salt
steps:
  - fr: Fouettez la farine, l’eau et le sel en une pâte épaisse mais coulante.
    en: Whisk the flour, water and salt to a thick but pourable batter.
  - fr: Étalez-la en couche mince dans une poêle frottée d’huile, en plusieurs fois, et cuisez 3 min par face à feu moyen, jusqu’aux taches brunes.
    en: Spread it thinly in a pan wiped with the oil, in batches, and cook over medium heat for 3 min a side, until brown spots show.
  - fr: Déchirez les galettes encore chaudes en tout petits morceaux.
    en: Tear the rounds into very small pieces while still warm.
  - fr: Faites fondre le niter kibbeh avec le berbéré, roulez-y les morceaux 2 min pour les rougir et arrosez de miel.
    en: Melt the niter kibbeh with the berbere, toss the pieces in it for 2 min until red all over and drizzle with the honey.
