title: {fr: Cherchem, en: Cherchem}
aliases: [chercham]
summary:
  fr: Mil en grains entiers bouilli avec du niébé et beurré, un repas de campement qui épargne le pilon.
  en: Whole millet boiled with black-eyed beans and buttered, a camp meal that spares the pestle.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
art: {vessel: calabash, plating: crown, base: couscous khaki, toppings: [beans cream, butter]}
ingredients:
  - 150 g black_eyed_peas
  - 1.5 l water
  - 280 g millet
  - 3 tbsp ghee
  - salt
steps:
  - fr: Portez le niébé à gros bouillons dans l’eau pendant 10 min, puis baissez le feu pour 15 min.
    en: Bring the beans to a hard boil in the water for 10 min, then lower the heat for 15 min.
  - fr: Ajoutez le mil lavé et du sel. Cuisez 30 min à couvert, jusqu’à ce que les grains éclatent et que l’eau soit bue.
    en: Add the washed millet and salt. Cook, covered, for 30 min, until the grains burst and the water is absorbed.
  - fr: Laissez reposer 8 min, puis faites fondre le ghee dans le plat en remuant.
    en: Rest for 8 min, then stir the ghee through until melted.
