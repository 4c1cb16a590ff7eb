title: {fr: Soupe de silure au tamarin, en: Catfish soup with tamarind}
summary:
  fr: Silure frais du Niger poché au tamarin et au soumbala, servi dans son bouillon sur du riz.
  en: Fresh Niger catfish poached with tamarind and soumbala, served in its broth over rice.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 40
art: {vessel: bowl, plating: pool, sauce: clear caramel, toppings: [fish_steak, tomato, chilli]}
ingredients:
  - 800 g catfish | en tronçons | in thick slices
  - 1 l water | pour le bouillon | for the broth
  - 4 shallot | pilées | pounded
  - 2 tomato | en quartiers | quartered
  - 1 tbsp soumbala
  - 20 g tamarind
  - 1 scotch_bonnet
  - 280 g rice
  - salt
steps:
  - fr: Faites bouillir vivement l’eau 10 min avec les échalotes, les tomates, le soumbala, le tamarin, le piment entier et du sel.
    en: Boil the water briskly for 10 min with the shallots, tomatoes, locust beans, tamarind, whole Scotch bonnet and salt.
  - fr: Rincez le silure à l’eau chaude pour ôter son mucus et pochez-le 12 min dans le bouillon, sans remuer.
    en: Rinse the catfish in hot water to remove the slime and poach it in the broth for 12 min, without stirring.
  - fr: Pendant ce temps, cuisez le riz 13 min à grande eau, puis égouttez-le dans des bols.
    en: Meanwhile, boil the rice in plenty of water for 13 min, then drain it into bowls.
  - fr: Ajoutez le poisson et le bouillon, en laissant le piment et les noyaux dans la marmite.
    en: Add the fish and broth, leaving the chilli and the stones in the pot.
