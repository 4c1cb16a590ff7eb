title: {fr: Kenkey et poisson frit, en: Kenkey and fried fish}
aliases: [komi ke kena, Ga kenkey]
summary:
  fr: Le pain de maïs fermenté des Ga, acheté tout cuit, avec poisson frit, piment frais et shito.
  en: The fermented maize dumpling of the Ga, bought ready-cooked, with fried fish, fresh pepper and shito.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
art: {vessel: clay, plating: beside, base: ball beige, sauce: chunky red, toppings: [fish caramel, onion, chilli green]}
ingredients:
  - 4 kenkey
  - 900 g red_snapper | petits, vidés et écaillés | small, gutted and scaled
  - 15 g ginger
  - 500 ml vegetable_oil for_frying
  - 3 tomato
  - 1 onion
  - 4 green_chilli | kpakpo shito | kpakpo shito
  - 2 tbsp shito
  - salt
steps:
  - fr: Réchauffez les boules de kenkey 18 min à la vapeur, dans leurs enveloppes.
    en: Reheat the kenkey over steam for 18 min, still in its husks.
  - fr: Pendant ce temps, frottez les poissons de gingembre râpé et de sel, épongez-les et faites-les frire 10 min dans l’huile à 180 °C, bien croquants. Égouttez bien.
    en: Meanwhile, rub the snapper with grated ginger and salt, pat dry and fry in the oil at 180 °C for 10 min, until really crunchy. Drain well.
  - fr: Broyez les piments avec la moitié de l’oignon, puis les tomates. Salez et couvrez du reste d’oignon en anneaux.
    en: Grind the chillies with half the onion, then the tomatoes. Season and top with the rest of the onion in rings.
  - fr: Déballez les boules de kenkey et mangez avec les doigts, entre poisson, sauce crue et shito.
    en: Unwrap the kenkey and eat with your fingers, going between fish, raw sauce and shito.
