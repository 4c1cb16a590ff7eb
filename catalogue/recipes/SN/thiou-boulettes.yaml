title: {fr: Thiou aux boulettes de poisson, en: Fish ball thiou}
aliases: [cuu bulet, thiou boulettes]
summary:
  fr: Boulettes de poisson persillées dans une sauce tomate aux oignons, un déjeuner familial économique.
  en: Parsley-flecked fish balls in tomato and onion sauce, a thrifty family lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 2
freezes: true
goes_with: [sn-sauce-kaani, sn-bissap]
starch: {side: sn-riz-blanc, dish: {fr: Thiou aux boulettes de poisson, en: Fish ball thiou}, alternatives: [sn-thiere-nature, sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: onion red, toppings: [meatball tan, carrot], finish: herbs}
ingredients:
  - 500 g white_fish_fillet
  - 50 g baguette | rassise | stale
  - 0.5 bunch parsley
  - 3 clove garlic
  - 0.5 tsp chilli_powder optional
  - 4 tbsp vegetable_oil
  - 3 onion | en dés | diced
  - 70 g tomato_paste
  - 2 carrot | en rondelles | sliced
  - 1 bay_leaf
  - 500 g broken_rice for_starch
  - 0.75 tsp salt | pour les boulettes | for the fish balls
  - 0.5 tsp salt | pour la sauce | for the sauce
  - salt for_starch | pour le riz | for the rice
steps:
  - fr: Mouillez le pain et pressez-le. Hachez-le avec le poisson, le persil, l’ail, le piment et du sel, puis roulez des boulettes de la taille d’une balle de ping-pong.
    en: Wet the bread and squeeze it dry. Mince it with the fish, parsley, garlic, chilli and salt, then roll into balls the size of a ping-pong ball.
  - fr: Dorez-les 8 min dans l’huile à feu moyen en secouant la sauteuse, et réservez-les.
    en: Brown them in the oil over medium heat for 8 min, shaking the pan, and set them aside.
  - fr: À leur place, faites revenir les oignons et le concentré de tomate 8 min. Ajoutez les carottes et le laurier, couvrez d’eau, salez et cuisez 15 min.
    en: In their place, fry the onions and tomato purée for 8 min. Add the carrots and bay leaf, cover with water, season and cook for 15 min.
  - fr: Pendant ce temps, mettez le riz à cuire 18 min à couvert et à feu doux, avec une fois et demie son volume d’eau salée.
    en: Meanwhile, cook the rice, covered, on low heat for 18 min with one and a half times its volume of salted water.
    for_starch: true
  - fr: Remettez les boulettes 10 min dans la sauce frémissante, sans les briser.
    en: Return the fish balls to the simmering sauce for 10 min, without breaking them.
