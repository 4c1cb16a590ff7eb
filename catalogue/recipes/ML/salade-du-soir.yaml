title: {fr: Salade du soir bamakoise, en: Bamako evening salad}
aliases: [salati]
summary:
  fr: Laitue des berges du Niger, betterave et plantain tiède, que les vendeuses composent à la nuit tombée.
  en: Lettuce from the banks of the Niger with beetroot and warm plantain, put together by sellers after dark.
type: main
meals: [dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 0
starch: {side: sn-pain, dish: {fr: Salade du soir bamakoise, en: Bamako evening salad}, alternatives: [et-dabo]}
art: {vessel: enamel, plating: pool, base: salad, toppings: [plantain, fruit_cubes crimson, cucumber, onion]}
ingredients:
  - 2 ripe_plantain | pelées | peeled
  - 4 tbsp vegetable_oil
  - 1 lettuce
  - 1 beetroot | cuite et pelée | cooked and peeled
  - 1 cucumber
  - 1 onion
  - 1 clove garlic | écrasé | crushed
  - 2 tbsp vinegar
  - 1 baguette for_starch
  - salt
steps:
  - fr: Poêlez les plantains en dés 8 min dans la moitié de l’huile, jusqu’à ce qu’ils caramélisent.
    en: Pan-fry the diced plantains in half the oil for 8 min, until they caramelise.
  - fr: Lavez la laitue feuille à feuille et émincez la betterave, le concombre et l’oignon.
    en: Wash the lettuce leaf by leaf and slice the beetroot, cucumber and onion.
  - fr: Brassez les crudités à la main avec l’ail, le vinaigre, du sel et le reste d’huile.
    en: Toss the salad by hand with the garlic, vinegar, salt and remaining oil.
  - fr: Répartissez le plantain tiède dessus.
    en: Scatter the warm plantain on top.
  - fr: Mangez aussitôt, avec la baguette.
    en: Eat straight away, with the baguette.
    for_starch: true
