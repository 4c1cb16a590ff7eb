title: {fr: Kanda ti nyama, en: Kanda ti nyama}
aliases: [kanda, kanda ti nyma]
summary:
  fr: Boulettes de bœuf aux graines de courge pochées dans la tomate, le plat des invités à Bangui.
  en: Beef and squash seed meatballs poached in tomato, the dish for guests in Bangui.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 80
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Kanda ti nyama, en: Kanda ti nyama}, alternatives: [cf-gozo, cd-chikwangue, cm-plantains-bouillis]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red, toppings: [meatball tan], finish: herbs}
ingredients:
  - 550 g minced_beef
  - 200 g egusi | moulues | ground
  - 2 onion
  - 4 clove garlic
  - 5 tomato | concassées | chopped
  - 1 green_chilli optional
  - 0.5 bunch parsley
  - 2 tbsp palm_oil
  - 500 ml water
  - 420 g rice for_starch
  - 1.5 tsp salt
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Pétrissez le bœuf haché avec l’égousi, l’ail, le persil, la moitié des oignons hachés, les deux tiers du sel et un peu de l’eau. Façonnez de grosses boulettes et réservez-les 20 min au frais.
    en: Knead the minced beef with the egusi, garlic, parsley, half the chopped onions, two thirds of the salt and a little of the water. Shape large balls and chill for 20 min.
  - fr: Faites revenir le reste des oignons, les tomates et le piment 8 min dans l’huile de palme, puis ajoutez le reste de l’eau et du sel.
    en: Fry the remaining onions, the tomatoes and chilli in the palm oil for 8 min, then add the rest of the water and salt.
  - fr: Déposez les boulettes dans la sauce frémissante, couvrez et laissez-les gonfler 35 min, en les retournant à mi-cuisson.
    en: Lower the meatballs into the simmering sauce, cover and let them swell for 35 min, turning them halfway.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans deux fois son volume d’eau salée, puis dressez-le autour des kandas.
    en: Meanwhile, cook the rice, covered, for 18 min in twice its volume of salted water, then spoon it around the kanda.
    for_starch: true
