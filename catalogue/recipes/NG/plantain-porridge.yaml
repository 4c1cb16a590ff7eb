title: {fr: Potée de plantain vert, en: Unripe plantain porridge}
aliases: [plantain pottage]
summary:
  fr: Rondelles de plantain vert mijotées avec du poisson fumé et beaucoup de feuilles, un dîner nourrissant du Sud-Est.
  en: Green plantain simmered with smoked fish and plenty of greens, a wholesome supper in the South-East.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: pool, sauce: chunky gold, toppings: [plantain yellow, leaves, smoked_fish]}
ingredients:
  - 5 green_plantain
  - 150 g smoked_fish | sans arêtes | boned
  - 1 onion | haché | chopped
  - 1 scotch_bonnet optional | haché | chopped
  - 2 tbsp ground_crayfish
  - 3 tbsp palm_oil
  - 200 g fluted_pumpkin_leaves
  - 900 ml water
  - salt
steps:
  - fr: Incisez la peau des plantains, décollez-la et coupez la chair en rondelles épaisses.
    en: Score the skin of the plantains, prise it off and cut the flesh into thick rounds.
  - fr: Faites-les bouillir 15 min dans l’eau avec l’oignon, le piment et la poudre de crevettes.
    en: Boil them in the water for 15 min with the onion, Scotch bonnet and ground crayfish.
  - fr: Ajoutez le poisson fumé et l’huile de palme, salez et cuisez 18 min à feu moyen. Écrasez quelques rondelles pour épaissir le jus.
    en: Add the smoked fish and palm oil, season and cook over medium heat for 18 min. Squash a few rounds to thicken the liquid.
  - fr: Mêlez-y les feuilles d’ugu émincées et laissez-les s’attendrir 3 min sous le couvercle.
    en: Mix in the sliced fluted pumpkin leaves and let them soften under the lid for 3 min.
