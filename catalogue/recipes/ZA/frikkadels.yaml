title: {fr: Frikkadels, en: Frikkadels}
aliases: [frikkadelle]
summary:
  fr: Grosses boulettes à la coriandre et à la muscade, cuites au four et servies avec de la purée le soir.
  en: Big coriander and nutmeg meatballs, baked and served with mash for supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
goes_with: [za-beetroot-salad]
starch: {side: za-mashed-potato, dish: {fr: Frikkadels, en: Frikkadels}, alternatives: [za-yellow-rice, ci-riz-blanc, za-stywe-pap]}
art: {vessel: plate, plating: beside, base: mash, toppings: [meatball, peas]}
ingredients:
  - 500 g minced_beef
  - 2 slice sliced_bread
  - 60 ml milk
  - 1 egg
  - 1 onion | râpé | grated
  - 2 tsp ground_coriander
  - 0.25 tsp nutmeg
  - 1 tbsp worcestershire_sauce
  - 900 g potato for_starch
  - 200 g peas
  - 120 ml milk for_starch | pour la purée | for the mash
  - 0.75 tsp salt
steps:
  - fr: Défaites le pain de mie dans le lait. Mêlez-y d’une main légère le bœuf haché, l’œuf, l’oignon, la coriandre, la muscade, la sauce Worcestershire et du sel.
    en: Break the bread up in the milk. With a light hand mix in the minced beef, egg, onion, coriander, nutmeg, Worcestershire sauce and salt.
  - fr: Formez des boules de la taille d’un œuf et rangez-les dans un plat avec un fond d’eau. Cuisez 30 min au four préchauffé à 190 °C, en les arrosant, jusqu’à ce qu’elles soient brunes et cuites à cœur.
    en: Shape egg-sized balls and set them in a dish with a splash of water. Bake in a preheated oven at 190 °C for 30 min, basting, until brown and cooked through.
  - fr: Pendant ce temps, faites bouillir les pommes de terre pelées 20 min à l’eau salée et réduisez-les en purée avec leur lait.
    en: Meanwhile, boil the peeled potatoes in salted water for 20 min and mash them with their milk.
    for_starch: true
  - fr: Faites bouillir les petits pois 4 min et servez-les avec les boulettes arrosées du jus du plat.
    en: Boil the peas for 4 min and serve them with the meatballs and their pan juices.
