title: {fr: Gâteaux piments, en: Gâteaux piments}
aliases: [gato pima, chilli cakes]
summary:
  fr: Boulettes croquantes de pois cassés au piment, écrasées dans un pain beurré au petit-déjeuner.
  en: Crunchy split pea and chilli balls, crushed into buttered bread for breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 40
frequency: sometimes
occasions: [iftar]
keeps: 0
advance:
  hours: 8
  fr: Faites tremper les pois cassés la veille au soir.
  en: Put the split peas to soak the evening before.
art: {vessel: basket, plating: pile, toppings: [fritter gold, bun, chilli green]}
ingredients:
  - 200 g split_peas | jaunes | yellow
  - 3 spring_onion | ciselés | chopped
  - 2 green_chilli optional | hachés | chopped
  - 8 sprig fresh_coriander | ciselée | chopped
  - 0.5 tsp cumin
  - 500 ml vegetable_oil for_frying
  - 4 bread_roll
  - 20 g butter
  - 0.75 tsp salt
steps:
  - fr: Séchez les pois cassés dans un torchon et broyez-les en une pâte granuleuse qui se tient.
    en: Dry the split peas in a towel and grind to a gritty paste that holds together.
  - fr: Mêlez-y les oignons verts, les piments, la coriandre, le cumin et le sel, et formez sans serrer des boulettes de 3 cm.
    en: Mix in the spring onions, chillies, coriander, cumin and salt, and loosely form 3 cm balls.
  - fr: Faites-les frire 5 min par fournée dans l’huile à 170 °C, jusqu’à ce qu’elles soient dorées, croquantes et cuites à cœur. Égouttez bien.
    en: Fry in the oil at 170 °C for 5 min per batch, until golden, crunchy and cooked through. Drain well.
  - fr: Tartinez les petits pains de beurre et refermez-les sur les gâteaux chauds.
    en: Spread the bread rolls with the butter and close them on the hot fritters.
