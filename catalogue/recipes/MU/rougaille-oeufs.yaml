title: {fr: Rougaille d’œufs, en: Egg rougaille}
aliases: [rougay dizef]
summary:
  fr: Œufs cassés dans une rougaille au gingembre, le dîner des soirs où l’on rentre tard.
  en: Eggs broken into a gingery rougaille, dinner on nights when one gets home late.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
starch: {side: mu-pain-maison, dish: {fr: Rougaille d’œufs, en: Egg rougaille}, alternatives: [mu-riz-blanc, mu-farata-nature]}
art: {vessel: skillet, plating: pool, sauce: chunky red, toppings: [poached_egg, chilli green], finish: herbs}
ingredients:
  - 6 egg
  - 6 tomato | en dés | diced
  - 1 onion | haché | chopped
  - 15 g ginger | râpé | grated
  - 1 green_chilli optional | émincé | sliced
  - 3 sprig thyme
  - 8 sprig fresh_coriander
  - 2 tbsp vegetable_oil
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Faites grésiller l’oignon, le gingembre, le piment et le thym 3 min dans l’huile.
    en: Sizzle the onion, ginger, chilli and thyme in the oil for 3 min.
  - fr: Ajoutez les tomates salées et laissez cuire à couvert 10 min, jusqu’à ce qu’elles soient défaites.
    en: Add the salted tomatoes and cook, covered, for 10 min, until broken down.
  - fr: Faites glisser les œufs dans la sauce et laissez-les prendre 5 min sous le couvercle. Ajoutez la coriandre.
    en: Slide the eggs into the sauce and let them set under the lid for 5 min. Add the coriander.
  - fr: Servez avec les petits pains.
    en: Serve with the bread rolls.
    for_starch: true
