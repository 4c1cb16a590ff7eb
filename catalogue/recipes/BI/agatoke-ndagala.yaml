title: {fr: Agatoke aux ndagala, en: Agatoke with ndagala}
aliases: [igitoke n’indagala]
summary:
  fr: Bananes vertes, amarante et une poignée de poissons séchés, l’agatoke des jours ordinaires.
  en: Green bananas, amaranth and a handful of dried fish, the agatoke of ordinary days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: pool, sauce: leafy khaki orange, toppings: [whole_plantain yellow, small_fish]}
ingredients:
  - 80 g dried_small_fish | ndagala | ndagala
  - 3 tbsp palm_oil
  - 1 onion | émincé | sliced
  - 2 tomato | hachées | chopped
  - 12 green_banana | pelées, en tronçons | peeled and cut in lengths
  - 650 ml water
  - 200 g amaranth_leaves | coupées | cut up
  - salt
steps:
  - fr: Lavez les petits poissons séchés à l’eau tiède et faites-les frire 4 min dans l’huile de palme avec l’oignon.
    en: Wash the small dried fish in warm water and fry them with the onion in the palm oil for 4 min.
  - fr: Ajoutez les tomates, les bananes vertes, l’eau et un peu de sel. Faites bouillir 20 min, couvercle posé.
    en: Add the tomatoes, green bananas, water and a little salt. Boil for 20 min with the lid on.
  - fr: Enfouissez l’amarante entre les morceaux et cuisez 8 min de plus, jusqu’à ce que les bananes se coupent à la cuillère.
    en: Bury the amaranth among the pieces and cook for a further 8 min, until the bananas can be cut with a spoon.
