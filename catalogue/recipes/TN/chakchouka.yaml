title: {fr: Chakchouka aux pommes de terre, en: Tunisian chakchouka}
aliases: [shakshuka, chakchouka batata, شكشوكة]
summary:
  fr: Oignons, poivrons et pommes de terre fondus dans la tomate avec des œufs, le déjeuner d’été des familles.
  en: Onions, peppers and potatoes softened in tomato with eggs, the family lunch of summer.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 1
starch: {side: dz-baguette, dish: {fr: Chakchouka aux pommes de terre, en: Tunisian chakchouka}, alternatives: [ma-pain-rond]}
art: {vessel: clay, plating: pool, sauce: chunky red, toppings: [poached_egg, potato, pepper green]}
ingredients:
  - 3 onion | émincés | sliced
  - 3 potato | en cubes | cubed
  - 3 green_pepper | en morceaux | in pieces
  - 4 tomato | concassées | chopped
  - 4 egg
  - 2 tsp tabil
  - 2 tsp paprika
  - 3 tbsp olive_oil
  - 250 ml water
  - 1 baguette for_starch
  - salt
steps:
  - fr: Faites fondre les oignons 8 min dans l’huile, puis ajoutez les tomates, le tabil, le paprika et du sel.
    en: Soften the onions in the oil for 8 min, then add the tomatoes, tabil, paprika and salt.
  - fr: Mettez les pommes de terre et l’eau et laissez cuire à couvert 12 min.
    en: Put in the potatoes and water and cook, covered, for 12 min.
  - fr: Ajoutez les poivrons et laissez 10 min à découvert, jusqu’à ce que tout soit tendre et la sauce épaisse.
    en: Add the green peppers and leave uncovered for 10 min, until all is tender and the sauce thick.
  - fr: Nichez les œufs entre les légumes et faites-les prendre 5 min sous couvercle.
    en: Nestle the eggs among the vegetables and set them under a lid for 5 min.
  - fr: Pendant ce temps, tronçonnez la baguette pour la servir à côté.
    en: Meanwhile, cut the baguette into lengths to serve alongside.
    for_starch: true
