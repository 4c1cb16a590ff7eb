title: {fr: Ponmo alata, en: Peppered ponmo}
aliases: [kpomo, peau de bœuf au piment]
summary:
  fr: Carrés fondants de peau de bœuf en sauce forte, piqués au cure-dent pendant les fêtes de quartier.
  en: Soft squares of cow skin in hot sauce, speared with toothpicks at neighbourhood parties.
type: starter
servings: 4
minutes: 75
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
art: {vessel: enamel, plating: pool, sauce: minced crimson orange, toppings: [roll caramel, onion]}
ingredients:
  - 500 g cow_skin | déjà trempée | ready soaked
  - 2 tomato
  - 1 red_pepper
  - 2 scotch_bonnet
  - 1 onion
  - 15 g ginger
  - 1 tbsp ground_crayfish
  - 2 tbsp palm_oil
  - salt
steps:
  - fr: Grattez la peau de bœuf des deux côtés, rincez-la et coupez-la en carrés.
    en: Scrape the cow skin on both sides, rinse it and cut into squares.
  - fr: Faites-la bouillir 45 min à l’eau salée avec le gingembre écrasé, jusqu’à ce qu’une fourchette la perce.
    en: Boil it in salted water with the bruised ginger for 45 min, until a fork pierces it.
  - fr: Broyez les tomates, le poivron, les piments et l’oignon et desséchez-les 12 min dans l’huile de palme.
    en: Grind the tomatoes, red pepper, Scotch bonnets and onion and fry them dry in the palm oil for 12 min.
  - fr: Ajoutez la poudre de crevettes et le ponmo égoutté. Laissez cuire à couvert 10 min à petit feu, pour que la sauce entre dans les plis.
    en: Add the ground crayfish and drained ponmo. Cook, covered, for 10 min on a low flame, so the sauce gets into the folds.
