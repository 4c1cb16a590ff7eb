title: {fr: Fish roll, en: Cameroonian fish roll}
aliases: [roulé au poisson]
summary:
  fr: Rouleaux de pâte frits garnis de maquereau aux herbes, l’en-cas de la récréation dans le Sud-Ouest.
  en: Fried pastry rolls filled with herby mackerel, the break-time snack of the South-West.
type: snack
meals: [breakfast]
servings: 6
minutes: 85
frequency: sometimes
keeps: 1
goes_with: [cm-sauce-piment]
art: {vessel: basket, plating: pile, toppings: [roll gold]}
ingredients:
  - 350 g wheat_flour
  - 60 g margarine
  - 1 tsp baking_powder
  - 160 ml water
  - 2 mackerel | vidés | gutted
  - 1 onion
  - 2 sprig celery
  - 0.5 tsp white_pepper
  - 750 ml vegetable_oil for_frying
  - 1 tsp salt
steps:
  - fr: Faites une pâte souple avec la farine, la levure chimique, la margarine, l’eau et la moitié du sel. Couvrez-la.
    en: Make a supple dough from the flour, baking powder, margarine, water and half the salt. Cover it.
  - fr: Pochez les maquereaux 10 min et effeuillez-les en retirant toutes les arêtes.
    en: Poach the mackerel for 10 min and flake them, removing every bone.
  - fr: Desséchez la chair 6 min à la poêle avec l’oignon et le céleri hachés, le poivre blanc et le reste du sel. Laissez refroidir.
    en: Dry the flesh in a pan for 6 min with the chopped onion and celery, white pepper and the remaining salt. Let it cool.
  - fr: Étalez finement la pâte, découpez des bandes larges comme la main et enroulez-les autour de la farce. Soudez le bord à l’eau.
    en: Roll the dough thin, cut strips as wide as your hand and roll them around the filling. Seal the edge with water.
  - fr: Faites frire 7 min par fournée dans l’huile à 170 °C, jusqu’à ce que la pâte cloque et dore. Égouttez bien.
    en: Fry for 7 min per batch in the oil at 170 °C, until blistered and golden. Drain well.
