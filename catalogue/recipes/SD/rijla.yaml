title: {fr: Moulah rijla, en: Mullah rijla}
aliases: [rigla, ملاح رجلة, رجلة]
summary:
  fr: Pourpier acidulé fondu avec des lentilles corail et un peu de bœuf, un ragoût de tous les jours.
  en: Tangy purslane melted with red lentils and a little beef, an everyday stew.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
starch: {side: eg-pain-baladi, dish: {fr: Moulah rijla, en: Mullah rijla}, alternatives: [sd-kisra, eg-roz-abyad]}
art: {vessel: bowl, plating: pool, sauce: leafy khaki red, toppings: [meat]}
ingredients:
  - 2 bunch purslane | haché | chopped
  - 100 g red_lentils
  - 250 g beef | en dés | diced
  - 2 onion | hachés | chopped
  - 2 tbsp tomato_paste
  - 3 clove garlic | pilées | crushed
  - 2 tbsp vegetable_oil
  - 800 ml water
  - 4 pita for_starch
  - salt
steps:
  - fr: Laissez dorer les oignons 8 min dans l’huile, ajoutez le bœuf, le concentré de tomate et l’eau, et laissez cuire à couvert 40 min à feu doux.
    en: Let the onions brown in the oil for 8 min, add the beef, tomato purée and water, and cook, covered, for 40 min over low heat.
  - fr: Entassez le pourpier dans la marmite et semez les lentilles dessus, sans mélanger.
    en: Heap the purslane into the pot and scatter the lentils on top, without mixing.
  - fr: Cuisez 25 min à feu doux, en remuant à mi-cuisson, jusqu’à ce que les lentilles se délitent.
    en: Cook over low heat for 25 min, stirring halfway, until the lentils disintegrate.
  - fr: Terminez par l’ail et le sel.
    en: End with the garlic and salt.
  - fr: Servez avec le pain pita.
    en: Serve with the pitta.
    for_starch: true
