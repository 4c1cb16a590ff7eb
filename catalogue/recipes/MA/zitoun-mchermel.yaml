title: {fr: Olives marinées, en: Marinated olives}
aliases: [zitoun mchermel, زيتون مشرمل]
summary:
  fr: Olives vertes piquantes à la harissa et au citron confit, grignotées en attendant le plat.
  en: Green olives made fiery with harissa and preserved lemon, nibbled while waiting for the meal.
type: side
servings: 8
minutes: 75
frequency: everyday
keeps: 3
art: {vessel: clay, plating: pile, toppings: [olive, lime yellow, chilli], finish: herbs}
ingredients:
  - 320 g green_olives | cassées | cracked
  - 1 tbsp harissa
  - 0.5 preserved_lemon | haché | chopped
  - 2 clove garlic | haché | chopped
  - 0.5 bunch parsley | haché | chopped
  - 1 tsp cumin
  - 2 tbsp olive_oil
steps:
  - fr: Plongez les olives 3 min dans l’eau bouillante pour les dessaler et égouttez-les.
    en: Plunge the olives into boiling water for 3 min to draw out the brine, and drain.
  - fr: Remuez-les, encore chaudes, avec la harissa, le citron confit, l’ail, le persil, le cumin et l’huile.
    en: Stir them, still hot, with the harissa, preserved lemon, garlic, parsley, cumin and oil.
  - fr: Attendez 1 h avant de servir. Gardez le reste au réfrigérateur, trois jours au plus.
    en: Wait 1 h before serving. Keep any left over in the fridge for three days at most.
