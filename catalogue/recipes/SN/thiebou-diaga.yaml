title: {fr: Thiébou diaga, en: Thiebou diaga}
aliases: [ceebu jaga, thiébou sous-verre, riz sauce diaga]
summary:
  fr: Riz rouge des grands déjeuners, couvert d’une sauce aux petites boulettes de poisson et aux crevettes.
  en: Red rice for big lunches, covered with a sauce of tiny fish balls and prawns.
type: main
meals: [lunch]
servings: 6
minutes: 115
festive: true
frequency: sometimes
keeps: 1
goes_with: [sn-sauce-dakhar, sn-bissap]
art: {vessel: enamel, plating: crown, base: rice rust, toppings: [meatball tan, prawn, carrot, peas]}
ingredients:
  - 1 kg sardine | levées en filets | filleted
  - 50 g breadcrumbs
  - 1 bunch parsley
  - 4 clove garlic
  - 6 tbsp vegetable_oil
  - 4 onion | en dés | diced
  - 140 g tomato_paste
  - 30 g guedj
  - 1 scotch_bonnet optional
  - 1.6 l water
  - 800 g broken_rice
  - 2 carrot | en petits dés | finely diced
  - 100 g peas
  - 200 g prawns | décortiquées | peeled
  - 1 tbsp vinegar
  - 1 tsp salt | pour les boulettes | for the fish balls
  - 1.5 tsp salt | pour le bouillon | for the broth
steps:
  - fr: Pilez la chair des sardines avec la chapelure, le persil, l’ail et du sel. Roulez de grosses billes et dorez-les 8 min dans l’huile, à feu moyen, dans une marmite.
    en: Pound the sardine flesh with the breadcrumbs, parsley, garlic and salt. Roll into large marbles and brown them in the oil in a pot over medium heat for 8 min.
  - fr: Retirez-les et faites revenir les oignons avec le concentré de tomate 12 min. Transférez la moitié de cette base dans une casserole.
    en: Remove them and fry the onions with the tomato purée for 12 min. Move half of this base to a saucepan.
  - fr: Dans la marmite, ajoutez l’eau, le guedj, le piment entier et du sel. Faites bouillir 15 min, puis versez le riz rincé, que le bouillon doit dépasser d’un doigt. Cuisez 25 min à couvert, à feu très doux.
    en: To the pot, add the water, fermented fish, whole Scotch bonnet and salt. Boil for 15 min, then add the rinsed rice; the broth should stand a finger above it. Cook, covered, for 25 min on very low heat.
  - fr: Pendant ce temps, mijotez les carottes et les petits pois 15 min dans la casserole, juste couverts d’eau. Ajoutez les boulettes, les crevettes et le vinaigre, et laissez cuire 8 min.
    en: Meanwhile, simmer the carrots and peas in the saucepan for 15 min, barely covered with water. Add the fish balls, prawns and vinegar, and cook for 8 min.
  - fr: Dressez le riz et versez la sauce diaga en son milieu.
    en: Dish up the rice and pour the diaga sauce over its centre.
