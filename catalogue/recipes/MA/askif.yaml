title: {fr: Askif, en: Askif}
aliases: [azkkif, soupe de maïs de l’Atlas, أسكيف]
summary:
  fr: Soupe amazighe de farine de maïs, fluide et parfumée au thym, bue tôt le matin avec des figues sèches.
  en: A thin Amazigh soup of maize flour and thyme, drunk early in the morning with dried figs.
type: soup
meals: [breakfast]
servings: 4
minutes: 25
frequency: regional
keeps: 2
art: {vessel: clay, plating: pool, sauce: creamy yellow gold, toppings: [date tan], finish: herbs}
ingredients:
  - 150 g maize_flour
  - 1.4 l water
  - 1 tsp thyme
  - 3 tbsp olive_oil
  - 8 dried_figs optional
  - salt
steps:
  - fr: Délayez la farine de maïs dans un tiers de l’eau, froide. Faites bouillir le reste avec le thym et du sel.
    en: Mix the maize flour with a third of the water, cold. Boil the rest with the thyme and salt.
  - fr: "Réunissez les deux en fouettant et laissez cuire 18 min à petit feu : la soupe doit pouvoir se boire au bol."
    en: Whisk the two together and cook over low heat for 18 min; the soup should be drinkable from the bowl.
  - fr: Arrosez d’huile et accompagnez des figues sèches.
    en: Drizzle with the oil and eat the dried figs alongside.
