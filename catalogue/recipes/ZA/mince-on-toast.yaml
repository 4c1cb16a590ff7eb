title: {fr: Toasts à la viande hachée, en: Savoury mince on toast}
aliases: [maalvleis op roosterbrood]
summary:
  fr: Bœuf haché aigre-doux au chutney sur du pain grillé, pour le petit-déjeuner ou le souper du dimanche.
  en: Sweet-sharp mince with chutney on toast, for breakfast or Sunday supper.
type: main
meals: [breakfast, dinner]
servings: 4
minutes: 28
frequency: everyday
keeps: 3
freezes: true
starch: {side: za-sliced-bread, dish: {fr: Hachis au chutney, en: Savoury mince}, alternatives: [ci-riz-blanc, za-stywe-pap, za-mashed-potato]}
art: {vessel: plate, plating: beside, sauce: minced brown, toppings: [bread_slice gold, tomato]}
ingredients:
  - 450 g minced_beef
  - 1 onion
  - 3 tbsp chutney
  - 1 tbsp worcestershire_sauce
  - 1 tbsp wheat_flour
  - 1 tbsp vegetable_oil
  - 250 ml water
  - 8 slice sliced_bread for_starch
  - 2 tomato
  - salt
steps:
  - fr: Coupez l’oignon en petits dés. Faites-le revenir avec le bœuf haché 8 min dans l’huile bien chaude, jusqu’à ce que le fond de la poêle brunisse.
    en: Dice the onion small. Fry it with the minced beef in the hot oil for 8 min, until the bottom of the pan browns.
  - fr: Poudrez de farine, remuez, puis ajoutez l’eau, le chutney, la sauce Worcestershire et du sel.
    en: Dust with the flour, stir, then add the water, chutney, Worcestershire sauce and salt.
  - fr: Laissez frémir 12 min ; la viande doit tenir en tas sur la cuillère. Servez-la avec les tomates en tranches.
    en: Simmer for 12 min; the mince should sit in a heap on the spoon. Serve it with the sliced tomatoes.
  - fr: Pendant ce temps, grillez le pain de mie, à glisser sous les tomates et la viande.
    en: Meanwhile, toast the bread, to go under the tomatoes and mince.
    for_starch: true
