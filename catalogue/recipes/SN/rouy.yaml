title: {fr: Rouy, en: Rouy}
aliases: [ruy, rouye]
summary:
  fr: Crème lisse de farine de mil, le petit-déjeuner des enfants, des anciens et des convalescents.
  en: A smooth cream of millet flour, breakfast for children, elders and anyone on the mend.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 15
frequency: everyday
occasions: [suhoor]
keeps: 1
art: {vessel: bowl, plating: pool, sauce: smooth beige, toppings: [butter]}
ingredients:
  - 160 g millet_flour
  - 900 ml water
  - 300 ml milk
  - 50 g sugar
  - 15 g butter
steps:
  - fr: Délayez la farine de mil dans un tiers de l’eau, froide, et passez au tamis fin.
    en: Mix the millet flour into a third of the water, cold, and pass it through a fine sieve.
  - fr: Faites bouillir le reste de l’eau, versez-y le mélange en fouettant et cuisez 8 min à feu doux, jusqu’à ce que le goût de cru disparaisse.
    en: Boil the remaining water, whisk in the mixture and cook on low heat for 8 min, until the raw taste has gone.
  - fr: Ajoutez le lait, le sucre et le beurre, réchauffez 1 min et servez assez liquide pour être bu.
    en: Add the milk, sugar and butter, heat for 1 min and serve thin enough to drink.
