title: {fr: Kwacoco et mbanga soup, en: Kwacoco and mbanga soup}
aliases: [mbanga soup, kwakoko]
summary:
  fr: Rouleaux de macabo râpé trempés dans une soupe de noix de palme, le repas traditionnel des Bakweri de Buea.
  en: Rolls of grated cocoyam dipped in palm nut soup, the traditional meal of the Bakweri of Buea.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: regional
keeps: 2
freezes: true
starch: {side: cm-kwacoco-nature, dish: {fr: Mbanga soup, en: Mbanga soup}, alternatives: [ci-riz-blanc, cm-plantains-bouillis]}
art: {vessel: clay, plating: beside, base: sticks beige, sauce: smooth orange red, toppings: [smoked_fish]}
ingredients:
  - 1.1 kg cocoyam for_starch
  - 3 banana_leaf for_starch
  - 400 g palm_nut_pulp
  - 300 g smoked_fish | sans arêtes | boned
  - 2 tbsp ground_crayfish
  - 2 country_onion
  - 0.5 tsp ashanti_pepper
  - 1 scotch_bonnet optional
  - 800 ml water
  - 1 tsp salt for_starch
  - salt
steps:
  - fr: Avec des gants, épluchez le macabo et réduisez-le en purée à la râpe fine. Salez et battez un instant. Ne goûtez pas la pâte crue, qui irrite la gorge.
    en: Wearing gloves, peel the cocoyam and grate it finely to a pulp. Salt it and beat briefly. Do not taste the raw paste, which irritates the throat.
    for_starch: true
  - fr: Enveloppez cette pâte en boudins dans des rectangles de feuille de bananier assouplie, repliez les bouts et cuisez 1 h à la vapeur. Préparez la soupe pendant cette cuisson.
    en: Wrap the paste as logs in rectangles of softened banana leaf, fold the ends under and steam for 1 h. Make the soup while they cook.
    for_starch: true
  - fr: Faites bouillir la pulpe de noix de palme avec l’eau 20 min, sans couvercle.
    en: Boil the palm nut pulp with the water for 20 min, uncovered.
  - fr: Pilez les graines de rondelle, le poivre des Ashantis et le piment. Ajoutez-les à la soupe avec le poisson fumé, la poudre de crevettes et du sel, et laissez réduire 15 min, jusqu’à ce qu’elle nappe la cuillère.
    en: Pound the country onion, Ashanti pepper and Scotch bonnet. Add to the soup with the smoked fish, ground crayfish and salt, and reduce for 15 min, until it coats a spoon.
  - fr: Déballez les kwacocos, devenus fermes, et arrosez-les de soupe.
    en: Unwrap the kwacoco, now firm, and ladle the soup over.
    for_starch: true
