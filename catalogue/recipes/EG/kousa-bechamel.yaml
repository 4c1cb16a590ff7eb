title: {fr: Koussa bel béchamel, en: Kousa bel bechamel}
aliases: [كوسة بالبشاميل]
summary:
  fr: Courgettes et viande hachée gratinées sous la béchamel, un déjeuner des familles citadines.
  en: Courgettes and mince browned under white sauce, a lunch for city families.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: sometimes
keeps: 3
goes_with: [eg-salata-baladi]
starch: {side: eg-pain-baladi, dish: {fr: Koussa bel béchamel, en: Kousa bel bechamel}, alternatives: [eg-roz-bil-shareya]}
art: {vessel: enamel, plating: pool, base: bake gold, toppings: [courgette]}
ingredients:
  - 5 courgette | en rondelles | sliced
  - 300 g minced_beef
  - 1 onion | haché | chopped
  - 1 tbsp tomato_paste
  - 55 g butter
  - 50 g wheat_flour
  - 600 ml milk
  - 1 pinch nutmeg
  - 4 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Faites sauter les courgettes 8 min dans un quart du beurre et laissez-les s’égoutter.
    en: Sauté the courgettes in a quarter of the butter for 8 min and leave to drain.
  - fr: Dans la même poêle, cuisez 10 min le bœuf haché, l’oignon, le concentré de tomate et du sel.
    en: In the same pan, cook the minced beef, onion, tomato purée and salt for 10 min.
  - fr: Faites un roux avec le reste du beurre et la farine, ajoutez le lait, la muscade et du sel, et fouettez 6 min.
    en: Make a roux with the remaining butter and the flour, add the milk, nutmeg and salt, and whisk for 6 min.
  - fr: Dans un plat, étalez la viande entre deux couches de courgettes, nappez de sauce et laissez brunir 30 min à 200 °C.
    en: Layer courgettes, meat, courgettes and sauce in a dish, and brown at 200 °C for 30 min.
  - fr: Servez avec le pain pita.
    en: Serve with the pitta.
    for_starch: true
