title: {fr: Poulet télévisé, en: “Televised” roast chicken}
summary:
  fr: Le poulet qui tourne derrière la vitre des rôtissoires de rue, rapporté à la maison les jours de paie.
  en: The chicken that turns behind the glass of street rotisseries, taken home on payday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 100
festive: true
frequency: sometimes
keeps: 3
goes_with: [bf-salade-de-crudites]
art: {vessel: plate, plating: pile, toppings: [whole_chicken, potato, onion]}
ingredients:
  - 1.3 kg chicken | entier | whole
  - 900 g potato
  - 2 onion
  - 4 clove garlic
  - 0.5 bunch parsley
  - 1 tbsp mustard
  - 1 tbsp vinegar
  - 2 tbsp vegetable_oil
  - 0.5 tsp salt | pour la farce | for the stuffing
  - 0.75 tsp salt | pour les légumes | for the vegetables
steps:
  - fr: Hachez l’ail, le persil et la moitié des oignons, salez et bourrez-en le poulet. Ficelez-le serré.
    en: Chop the garlic, parsley and half the onions, season and stuff into the chicken. Truss it tightly.
  - fr: Enduisez la peau de moutarde battue avec le vinaigre et l’huile.
    en: Coat the skin with the mustard beaten with the vinegar and oil.
  - fr: Coupez les pommes de terre et les autres oignons en quartiers, étalez-les dans un plat et salez. Placez le poulet au-dessus, à la broche ou sur une grille.
    en: Cut the potatoes and remaining onions into wedges, spread them in a roasting tin and season. Set the chicken above them, on a spit or a rack.
  - fr: Rôtissez 1 h 10 au four préchauffé à 190 °C en l’arrosant, jusqu’à ce que la cuisse piquée rende un jus clair.
    en: Roast in a preheated oven at 190 °C for 1 h 10, basting, until a pierced thigh runs clear.
  - fr: Mêlez la farce aux légumes et remettez-les 10 min au four pour la cuire à cœur. Laissez reposer le poulet en attendant, puis découpez-le.
    en: Stir the stuffing into the vegetables and return them to the oven for 10 min to cook it through. Let the chicken rest while you wait, then carve it.
