title: {fr: Chou à l’arachide et nsima, en: Cabbage with groundnuts and nsima}
aliases: [kabichi wotendera, kabichi]
summary:
  fr: Chou étuvé à la tomate et lié de farine d’arachide, pour les jours où l’huile manque.
  en: Cabbage stewed with tomato and bound with peanut flour, for days when there is no oil.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
starch: {side: mw-nsima, dish: {fr: Chou à l’arachide, en: Cabbage with groundnuts}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: creamy beige, toppings: [cabbage, tomato]}
ingredients:
  - 700 g cabbage | émincé fin | finely shredded
  - 2 tomato | en dés | diced
  - 1 onion | haché | chopped
  - 200 ml water
  - 80 g peanut_flour
  - 1.1 l water for_starch | pour le nsima | for the nsima
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Tassez le chou dans une casserole avec les tomates, l’oignon, l’eau et du sel. Cuisez 7 min à couvert, sur feu vif.
    en: Press the cabbage into a pan with the tomatoes, onion, water and salt. Cook with the lid on for 7 min over high heat.
  - fr: Versez la poudre d’arachide dessus, baissez le feu et mélangez. Laissez 12 min, jusqu’à ce que le jus soit épais et blond.
    en: Pour the ground peanuts over it, lower the heat and mix. Leave for 12 min, until the juices are thick and pale.
  - fr: Pendant ce temps, chauffez l’eau avec le tiers de la farine de maïs et laissez bouillonner 10 min. Raffermissez ce nsima avec le reste, 6 min à la spatule.
    en: Meanwhile, heat the water with a third of the maize flour and let it seethe for 10 min. Firm up this nsima with the remainder, 6 min with a paddle.
    for_starch: true
