title: {fr: Riz coco de Calabar, en: Calabar coconut rice}
aliases: [edesi isip, Nigerian coconut rice]
summary:
  fr: Riz au lait de coco relevé de crevettes et de poisson fumé, un déjeuner de week-end sur la côte.
  en: Rice cooked in coconut milk with prawns and smoked fish, a weekend lunch on the coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 1
freezes: true
goes_with: [ng-dodo]
art: {vessel: clay, plating: crown, base: rice cream, toppings: [prawn, pepper red, smoked_fish]}
ingredients:
  - 350 g parboiled_rice
  - 1 tin coconut_milk
  - 250 g prawns | décortiquées | peeled
  - 120 g smoked_fish | effeuillé, sans arêtes | flaked, bones removed
  - 2 tbsp ground_crayfish
  - 1 onion | haché | chopped
  - 1 scotch_bonnet optional | haché | chopped
  - 1 red_pepper | en dés | diced
  - 400 ml water
  - salt
steps:
  - fr: Faites frémir 6 min le lait de coco et l’eau avec l’oignon, le piment, la poudre de crevettes et du sel.
    en: Simmer the coconut milk and water for 6 min with the onion, Scotch bonnet, ground crayfish and salt.
  - fr: Lavez le riz à l’eau chaude et versez-le dans la marmite avec le poisson fumé. Couvrez et cuisez 20 min à feu doux.
    en: Wash the rice in hot water and tip it into the pot with the smoked fish. Cover and cook over low heat for 20 min.
  - fr: Disposez les crevettes et le poivron sur le dessus et refermez 6 min, jusqu’à ce qu’elles soient roses et le riz sec.
    en: Lay the prawns and red pepper on top and cover again for 6 min, until they are pink and the rice is dry.
  - fr: Soulevez le tout à la fourchette pour répartir la garniture.
    en: Lift everything with a fork to spread the garnish through.
