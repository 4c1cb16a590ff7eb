title: {fr: Adowè, en: Adowè}
aliases: [purée de haricots]
summary:
  fr: Fine purée de niébé sans peau, nappée d’huile rouge, que l’on mange avec du pain en matinée.
  en: A fine purée of skinned beans under palm oil, eaten with bread in the morning.
type: main
meals: [breakfast, lunch]
servings: 4
minutes: 80
frequency: sometimes
keeps: 2
freezes: true
starch: {side: sn-pain, dish: {fr: Adowè, en: Adowè}, alternatives: [et-dabo]}
art: {vessel: plate, plating: beside, base: baguette, sauce: creamy cream orange, toppings: [onion brown]}
ingredients:
  - 280 g black_eyed_peas
  - 1 onion
  - 3 tbsp palm_oil
  - 1 baguette for_starch
  - salt
steps:
  - fr: Faites tremper le niébé 15 min et débarrassez-le de toutes ses pellicules en le frottant sous l’eau.
    en: Soak the black-eyed beans for 15 min and rid them of every skin by rubbing under water.
  - fr: Couvrez-le d’eau, faites-le bouillir fort 10 min, puis 35 min à feu doux, jusqu’à ce qu’il se défasse.
    en: Cover with water, boil hard for 10 min, then over low heat for 35 min, until they fall apart.
  - fr: Salez et battez à la spatule en purée lisse. Dorez à part l’oignon haché 6 min dans l’huile de palme.
    en: Season and beat to a smooth purée with a paddle. Separately brown the chopped onion in the palm oil for 6 min.
  - fr: Nappez la purée de cette huile.
    en: Coat the purée with this oil.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
