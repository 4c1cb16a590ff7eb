title: {fr: Nouilles sautées d’Accra, en: Accra street noodles}
aliases: [indomie]
summary:
  fr: Nouilles instantanées sautées avec œufs et légumes, cuites à la commande le soir au bord des rues.
  en: Instant noodles stir-fried with eggs and vegetables, cooked to order at the roadside at night.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
goes_with: [gh-shito]
art: {vessel: skillet, plating: pool, base: noodles gold, toppings: [carrot, pepper green, cabbage]}
ingredients:
  - 4 sachet instant_noodles | sans l’assaisonnement | without the seasoning
  - 4 egg
  - 150 g cabbage
  - 1 carrot
  - 1 green_pepper
  - 1 onion
  - 2 tbsp soy_sauce
  - 1 tsp chilli_powder optional
  - 2 tbsp vegetable_oil
steps:
  - fr: Ébouillantez les nouilles 2 min seulement et égouttez-les encore fermes.
    en: Boil the noodles for just 2 min and drain while still firm.
  - fr: Taillez chou, carotte, poivron et oignon en filaments et faites-les sauter 3 min dans l’huile très chaude.
    en: Cut the cabbage, carrot, green pepper and onion into shreds and stir-fry in the very hot oil for 3 min.
  - fr: Poussez-les de côté et faites prendre les œufs dans l’espace libre.
    en: Push them aside and let the eggs set in the gap.
  - fr: Ajoutez nouilles, sauce soja et piment et soulevez le tout 2 min à deux fourchettes.
    en: Add the noodles, soy sauce and chilli powder and toss with two forks for 2 min.
