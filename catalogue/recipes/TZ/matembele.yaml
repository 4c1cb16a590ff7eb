title: {fr: Matembele, en: Matembele}
summary:
  fr: Feuilles de patate douce sautées au citron, les légumes du jardin que l’on mange à midi avec l’ugali.
  en: Sweet potato leaves fried with lemon, the backyard greens eaten with ugali at midday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
starch: {side: ke-ugali, dish: {fr: Matembele, en: Matembele}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball cream, sauce: leafy dark_green, toppings: [tomato, lime yellow]}
ingredients:
  - 340 g maize_flour for_starch | complète | wholegrain
  - 850 ml water for_starch | pour l’ugali | for the ugali
  - 600 g sweet_potato_leaves
  - 1 onion | émincé | sliced
  - 3 tbsp vegetable_oil
  - 2 tomato | en dés | diced
  - 0.5 lemon
  - salt
steps:
  - fr: Délayez une poignée de farine de maïs dans l’eau, faites bouillir, puis incorporez le reste en remuant vigoureusement. Laissez l’ugali cuire 14 min à feu doux.
    en: Stir a handful of the maize flour into the water, boil, then beat in the rest vigorously. Let the ugali cook over low heat for 14 min.
    for_starch: true
  - fr: Tirez les fils des tiges des feuilles de patate douce, lavez-les et essorez-les bien.
    en: Pull the strings from the stalks of the sweet potato leaves, wash them and dry well.
  - fr: Saisissez l’oignon dans l’huile, ajoutez les feuilles, les tomates et du sel, et retournez 8 min, jusqu’à ce qu’elles soient soyeuses.
    en: Sear the onion in the oil, add the leaves, tomatoes and salt, and turn for 8 min, until silky.
  - fr: Arrosez du jus du citron hors du feu.
    en: Sprinkle with the lemon juice off the heat.
