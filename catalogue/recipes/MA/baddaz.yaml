title: {fr: Baddaz au poisson, en: Baddaz with fish}
aliases: [baddaz, couscous de maïs, badaz, بداز]
summary:
  fr: Couscous de maïs au poisson et aux navets, repas de famille sur la côte entre Safi et Agadir.
  en: Maize couscous with fish and turnips, a family meal on the coast between Safi and Agadir.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 110
frequency: regional
keeps: 2
goes_with: [ma-lben]
art: {vessel: clay, plating: crown, base: couscous yellow, toppings: [fish_steak, carrot, roots, cabbage]}
ingredients:
  - 480 g maize_grits | moyenne, non précuite | medium, not precooked
  - 800 g white_fish_fillet | ferme, congre ou courbine | firm, such as conger or meagre
  - 2 onion | émincés | sliced
  - 2 tomato | râpées | grated
  - 4 carrot | fendues | split
  - 3 turnip | en quartiers | quartered
  - 300 g cabbage
  - 1 green_chilli optional
  - 2 tsp ground_ginger
  - 1 tsp turmeric
  - 1 tsp cumin
  - 4 tbsp olive_oil
  - 2 l water
  - salt
steps:
  - fr: Faites fondre oignons et tomates 8 min dans la moitié de l’huile avec le gingembre, le curcuma et du sel. Versez l’eau et faites bouillir.
    en: Soften the onions and tomatoes for 8 min in half the oil with the ginger, turmeric and salt. Add the water and bring to the boil.
  - fr: Frottez la semoule de maïs avec un peu d’eau pour obtenir un sable humide et cuisez-la 25 min à la vapeur du bouillon.
    en: Rub the maize grits with a little water until like damp sand and steam over the broth for 25 min.
  - fr: Ajoutez carottes, navets, chou et piment entier. Remettez le maïs 50 min à la vapeur, en l’arrosant et en l’égrenant avant, puis à mi-cuisson.
    en: Add the carrots, turnips, cabbage and whole chilli. Steam the maize for 50 min more, wetting and loosening it first and again halfway.
  - fr: Frottez le poisson de cumin et pochez-le 10 min à part, dans quelques louches de bouillon.
    en: Rub the fish with the cumin and poach it separately for 10 min in a few ladles of broth.
  - fr: Mêlez le reste d’huile au maïs, mouillez-le bien de bouillon et disposez dessus légumes et poisson.
    en: Mix the remaining oil into the maize, moisten it well with broth and arrange the vegetables and fish on top.
