title: {fr: Tom Brown, en: Tom Brown}
aliases: [ablemamu]
summary:
  fr: Bouillie de maïs grillé au goût de pop-corn, le petit-déjeuner des internats.
  en: A roasted maize porridge that tastes of popcorn, the boarding school breakfast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: everyday
keeps: 1
goes_with: [za-sliced-bread]
art: {vessel: bowl, plating: pool, base: porridge caramel}
ingredients:
  - 170 g maize_flour
  - 30 g peanut_flour
  - 1.1 l water
  - 50 g sugar
  - 150 ml evaporated_milk
  - 1 pinch salt
steps:
  - fr: Faites brunir la farine de maïs 8 min à feu moyen sans cesser de remuer ; ajoutez la poudre d’arachide à la toute fin.
    en: Brown the maize flour over medium heat for 8 min, stirring constantly; add the ground peanuts at the very end.
  - fr: Transvasez et lissez avec un tiers de l’eau, froide. Faites bouillir le reste avec le sel.
    en: Tip into a bowl and smooth with a third of the water, cold. Boil the rest with the salt.
  - fr: Réunissez les deux et cuisez 8 min à feu doux. Servez avec le sucre et une spirale de lait concentré non sucré.
    en: Combine the two and cook on low for 8 min. Serve with the sugar and a swirl of evaporated milk.
