title: {fr: Égoussi dessi, en: Égoussi dessi}
aliases: [sauce goussi]
summary:
  fr: Boulettes de graines de courge pochées dans la tomate, la version sans viande de la sauce goussi.
  en: Melon seed dumplings poached in tomato, the meatless version of goussi sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Égoussi dessi, en: Égoussi dessi}, alternatives: [tg-akoume-nature, ng-pounded-yam]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red, toppings: [meatball cream, leaves]}
ingredients:
  - 180 g egusi | moulues | ground
  - 2 onion
  - 5 tomato | mixées | blended
  - 150 g gboma_leaves | ciselées | shredded
  - 1 scotch_bonnet optional
  - 2 tbsp palm_oil
  - 400 ml water
  - 280 g rice for_starch
  - 1 tsp salt
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Pétrissez l’égousi avec la moitié des oignons, râpés, la moitié du sel et juste assez d’eau pour former des boulettes.
    en: Knead the egusi with half the onions, grated, half the salt and just enough water to form small balls.
  - fr: Cuisez les autres oignons, hachés, et les tomates 10 min dans l’huile de palme, puis allongez avec l’eau et ajoutez le reste du sel.
    en: Cook the other onions, chopped, and the tomatoes in the palm oil for 10 min, then thin with the water and add the remaining salt.
  - fr: Déposez les boulettes, le piment et le gboma, couvrez et laissez pocher 22 min sans remuer, jusqu’à ce qu’elles soient fermes.
    en: Lay in the balls, Scotch bonnet and gboma, cover and poach for 22 min without stirring, until firm.
  - fr: Pendant ce temps, faites bouillir le riz 15 min à l’eau salée, égouttez-le et répartissez les boulettes dessus.
    en: Meanwhile, boil the rice in salted water for 15 min, drain and share the dumplings over it.
    for_starch: true
