title: {fr: Cherchem, en: Cherchem}
aliases: [chercham]
summary:
  fr: Mil cuit en grains entiers, sans passer au pilon, un plat du Sud-Ouest, ici avec du niébé et du beurre clarifié.
  en: Millet cooked whole, without pounding, a dish of the south-west, here with black-eyed beans and clarified butter.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: regional
keeps: 2
art: {vessel: clay, plating: crown, base: couscous tan, toppings: [butter, beans cream]}
ingredients:
  - 150 g black_eyed_peas
  - 1.5 l water
  - 280 g millet | décortiqué | hulled
  - 3 tbsp ghee
  - salt
steps:
  - fr: Portez le niébé à gros bouillons dans l’eau pendant 10 min, puis laissez frémir 15 min.
    en: Bring the beans to a hard boil in the water for 10 min, then simmer for 15 min.
  - fr: Ajoutez le mil lavé et du sel. Cuisez 30 min à couvert, jusqu’à ce que les grains éclatent et que l’eau soit bue.
    en: Add the washed millet and salt. Cook, covered, for 30 min, until the grains burst and the water is absorbed.
  - fr: Laissez reposer 8 min, puis faites fondre le ghee dans le plat en remuant.
    en: Rest for 8 min, then stir the ghee through until melted.
