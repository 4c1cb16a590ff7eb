title: {fr: Kanyenya et frites, en: Kanyenya and chips}
aliases: [kanyenya, chiwaya]
summary:
  fr: Chèvre et pommes de terre frites sur la plaque creuse des marchés, mangées debout avec du chou cru.
  en: Goat and potatoes fried on the market’s dished griddle, eaten standing with raw cabbage.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 95
frequency: sometimes
keeps: 0
art: {vessel: enamel, plating: beside, base: fries, toppings: [meat dark_brown, cabbage], finish: spice}
ingredients:
  - 700 g goat | en bouchées | in bite-sized pieces
  - 1 kg potato | en gros bâtons | in thick sticks
  - 700 ml vegetable_oil for_frying
  - 200 g cabbage | émincé fin | finely shredded
  - 1 tbsp vinegar
  - 0.5 tsp chilli_powder optional
  - salt
steps:
  - fr: Précuisez la viande de chèvre 45 min dans un peu d’eau salée et séchez-la soigneusement.
    en: Parboil the goat in a little salted water for 45 min and dry it carefully.
  - fr: Faites frire les pommes de terre dans l’huile à 170 °C, 13 min par fournée, puis égouttez-les.
    en: Fry the potatoes in the oil at 170 °C for 13 min per batch, then drain them.
  - fr: Plongez la viande à leur place 5 min par fournée, jusqu’à ce qu’elle soit sombre et croustillante.
    en: Drop the meat in their place for 5 min per batch, until dark and crisp.
  - fr: Entassez le tout, ajoutez le chou arrosé du vinaigre et saupoudrez de sel mêlé de piment en poudre.
    en: Heap it all up, add the cabbage sprinkled with the vinegar and dust with salt mixed with the chilli powder.
