title: {fr: Kenkey et poisson frit, en: Kenkey and fried fish}
aliases: [komi ke kena, Ga kenkey]
summary:
  fr: Le pain de maïs fermenté des Ga, acheté tout cuit, avec poisson frit, piment frais et shito.
  en: The fermented maize dumpling of the Ga, bought ready-cooked, with fried fish, fresh pepper and shito.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 1
starch: {side: gh-kenkey, dish: {fr: Poisson frit et sauce crue, en: Fried fish with fresh pepper}, alternatives: [gh-banku]}
art: {vessel: clay, plating: beside, base: ball beige, sauce: chunky red, toppings: [fish caramel, onion, chilli green]}
ingredients:
  - 4 kenkey for_starch
  - 900 g red_snapper | petits, vidés et écaillés | small, gutted and scaled
  - 15 g ginger
  - 500 ml vegetable_oil for_frying
  - 3 tomato
  - 1 onion
  - 4 green_chilli optional | kpakpo shito | kpakpo shito
  - 2 tbsp shito optional
  - salt
steps:
  - fr: Frottez les poissons de gingembre râpé et de sel, épongez-les et faites-les frire 10 min par fournée dans l’huile à 180 °C, bien croquants. Égouttez bien.
    en: Rub the snapper with grated ginger and salt, pat dry and fry in the oil at 180 °C for 10 min per batch, until really crunchy. Drain well.
  - fr: Pendant ce temps, réchauffez les boules de kenkey 18 min à la vapeur, dans leurs enveloppes.
    en: Meanwhile, reheat the kenkey over steam for 18 min, still in its husks.
    for_starch: true
  - fr: Broyez les piments avec la moitié de l’oignon, puis les tomates. Salez et couvrez du reste d’oignon en anneaux. Servez avec le poisson et le shito.
    en: Grind the chillies with half the onion, then the tomatoes. Season and top with the rest of the onion in rings. Serve with the fish and shito.
  - fr: Déballez les boules de kenkey et mangez avec les doigts.
    en: Unwrap the kenkey and eat with your fingers.
    for_starch: true
