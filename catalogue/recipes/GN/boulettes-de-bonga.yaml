title: {fr: Boulettes de bonga, en: Bonga fish balls}
aliases: [sauce boulettes]
summary:
  fr: Le poisson le moins cher du port, pilé avec un peu d’arachide, frit et mis en sauce pour le déjeuner.
  en: The cheapest fish in the harbour, pounded with a little peanut, fried and sauced for lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 2
freezes: true
goes_with: [gn-puree-de-piment]
starch: {side: gn-riz-etuve, dish: {fr: Boulettes de bonga, en: Bonga fish balls}, alternatives: [gn-fonio-nature, sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth rust, toppings: [meatball brown, aubergine]}
ingredients:
  - 900 g bonga
  - 4 spring_onion
  - 2 bird_chilli optional
  - 1.5 tbsp peanut_paste
  - 5 tbsp vegetable_oil
  - 2 onion | pilés | pounded
  - 4 tomato | pilées | pounded
  - 1 aubergine | en cubes | cubed
  - 400 g parboiled_rice for_starch
  - 0.75 tsp salt | pour les boulettes | for the fish balls
  - 0.5 tsp salt | pour la sauce | for the sauce
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Ouvrez les ethmaloses et raclez la chair à la cuillère, en laissant les arêtes. Pilez-la longuement avec les oignons verts, les piments, la pâte d’arachide et du sel.
    en: Open the bonga and scrape off the flesh with a spoon, leaving the bones. Pound it at length with the spring onions, chillies, peanut paste and salt.
  - fr: Formez des boulettes un peu ovales et brunissez-les 8 min dans l’huile à feu moyen. Sortez-les.
    en: Shape slightly oval balls and brown them in the oil over medium heat for 8 min. Take them out.
  - fr: Faites frire les oignons, les tomates et l’aubergine 8 min dans la même huile, couvrez d’eau, salez, remettez les boulettes et mijotez 22 min.
    en: Fry the onions, tomatoes and aubergine in the same oil for 8 min, cover with water, season, return the balls and simmer for 22 min.
  - fr: "Pendant ce temps, préparez le riz qui les accompagne : 22 min à couvert et à feu doux, dans deux fois son volume d’eau salée."
    en: Meanwhile, make the rice to go with them, 22 min under a lid on low heat, in twice its volume of salted water.
    for_starch: true
