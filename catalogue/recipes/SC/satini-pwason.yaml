title: {fr: Satini pwason, en: Fish satini}
aliases: [chatini de poisson, satini reken]
summary:
  fr: Poisson émietté sauté au curcuma et au citron vert, pour le déjeuner ; un poisson blanc remplace ici le requin traditionnel.
  en: Flaked fish fried with turmeric and lime, for lunch; white fish stands in for the traditional shark here.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
art: {vessel: clay, plating: beside, base: rice, sauce: minced yellow, toppings: [lime, chilli]}
ingredients:
  - 600 g white_fish_fillet
  - 2 onion | émincés fin | thinly sliced
  - 3 clove garlic | pilé | pounded
  - 2 tsp turmeric
  - 2 bird_chilli | hachés | chopped
  - 3 lime
  - 2.5 tbsp vegetable_oil
  - 290 g rice
  - salt
steps:
  - fr: Couvrez le riz d’eau à un doigt au-dessus du grain et laissez-le cuire 17 min, couvercle fermé.
    en: Cover the rice with water to a finger above the grain and let it cook for 17 min with the lid on.
  - fr: Pendant ce temps, pochez le poisson 7 min, rafraîchissez-le, pressez-le fortement et réduisez-le en miettes. Arrosez du jus des citrons verts.
    en: Meanwhile, poach the fish for 7 min, cool it, squeeze it hard and rub into crumbs. Sprinkle with the lime juice.
  - fr: Faites revenir les oignons, l’ail, les piments et le curcuma 4 min dans l’huile. Ajoutez le poisson, salez et faites sauter 5 min, jusqu’à ce qu’il soit sec et bien jaune. Servez avec le riz.
    en: Fry the onions, garlic, chillies and turmeric in the oil for 4 min. Add the fish, season and toss for 5 min, until dry and bright yellow. Serve with the rice.
