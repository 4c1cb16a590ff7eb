title: {fr: Fata, en: Fata}
aliases: [fatta, fata silsi]
summary:
  fr: Pain que chacun déchire dans son bol avant qu’on le noie de sauce tomate piquante, dans les snacks d’Asmara.
  en: Bread that you tear into your own bowl to be drowned in hot tomato sauce, in Asmara’s snack bars.
type: breakfast
meals: [breakfast, lunch]
servings: 4
minutes: 25
frequency: everyday
keeps: 0
goes_with: [et-shai]
art: {vessel: bowl, plating: pool, sauce: chunky red, toppings: [bread_slice, butter white, onion]}
ingredients:
  - 2 onion | hachés | chopped
  - 2 tbsp vegetable_oil
  - 1 tbsp berbere
  - 6 tomato | mixées | blended
  - 4 bread_roll | croustillants | crusty
  - 200 g yoghurt optional
  - salt
steps:
  - fr: Gardez une poignée d’oignon cru et faites fondre le reste dans l’huile 6 min.
    en: Keep back a handful of raw onion and soften the rest in the oil for 6 min.
  - fr: Ajoutez le berbéré, les tomates et du sel, et laissez bouillonner 12 min.
    en: Add the berbere, tomatoes and salt, and let it bubble for 12 min.
  - fr: Déchirez les petits pains dans les bols et mélangez avec la sauce brûlante, jusqu’à ce qu’il ne reste plus de mie blanche.
    en: Tear the bread rolls into bowls and mix with the scalding sauce until no white crumb is left.
  - fr: Couronnez du yaourt et de l’oignon réservé.
    en: Top with the yoghurt and the reserved onion.
