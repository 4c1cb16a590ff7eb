title: {fr: Satini pwason, en: Fish satini}
aliases: [chatini de poisson, satini reken]
summary:
  fr: Poisson émietté sauté au curcuma et au citron vert, pour le déjeuner ; un poisson blanc remplace ici le requin traditionnel.
  en: Flaked fish fried with turmeric and lime, for lunch; white fish stands in for the traditional shark here.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 2
starch: {side: tz-wali-mweupe, dish: {fr: Satini pwason, en: Fish satini}, alternatives: [cm-manioc-bouilli, st-fruta-pao-cozida]}
art: {vessel: clay, plating: beside, base: rice, sauce: minced yellow, toppings: [lime, chilli]}
ingredients:
  - 600 g white_fish_fillet
  - 2 onion | émincés fin | thinly sliced
  - 3 clove garlic | pilé | pounded
  - 2 tsp turmeric
  - 2 bird_chilli optional | hachés | chopped
  - 3 lime
  - 2.5 tbsp vegetable_oil
  - 290 g rice for_starch
  - salt
steps:
  - fr: Pochez le poisson 7 min, rafraîchissez-le, pressez-le fortement et réduisez-le en miettes. Arrosez du jus des citrons verts.
    en: Poach the fish for 7 min, cool it, squeeze it hard and rub into crumbs. Sprinkle with the lime juice.
  - fr: Pendant ce temps, couvrez le riz d’eau salée à un doigt au-dessus du grain et laissez-le cuire 17 min, couvercle fermé.
    en: Meanwhile, cover the rice with salted water to a finger above the grain and let it cook for 17 min with the lid on.
    for_starch: true
  - fr: Faites revenir les oignons, l’ail, les piments et le curcuma 4 min dans l’huile. Ajoutez le poisson, salez et faites sauter 5 min, jusqu’à ce qu’il soit sec et bien jaune.
    en: Fry the onions, garlic, chillies and turmeric in the oil for 4 min. Add the fish, season and toss for 5 min, until dry and bright yellow.
  - fr: Servez avec le riz.
    en: Serve with the rice.
    for_starch: true
