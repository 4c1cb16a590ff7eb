title: {fr: Kiburu, en: Kiburu}
summary:
  fr: Haricots et bananes vertes battus en purée souple, le repas des jours de travail aux champs chez les Chagga.
  en: Beans and green bananas beaten to a loose mash, the Chagga meal for days in the fields.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: regional
keeps: 3
advance:
  hours: 8
  fr: Laissez les haricots rouges une nuit dans trois fois leur volume d’eau.
  en: Leave the kidney beans overnight in three times their volume of water.
art: {vessel: clay, plating: pool, base: porridge brown, toppings: [beans crimson]}
ingredients:
  - 250 g kidney_beans
  - 1.7 l water
  - 8 green_banana | pelées, en dés | peeled and diced
  - 1 onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 1 pinch bicarbonate | à la place du magadi | in place of magadi soda
  - salt
steps:
  - fr: Égouttez les haricots, portez-les à forte ébullition dans l’eau pendant 10 min, puis laissez-les cuire 45 min à feu doux.
    en: Drain the beans, hold them at a hard boil in the water for 10 min, then lower the heat for 45 min.
  - fr: Ajoutez les bananes vertes, l’oignon, l’huile, le bicarbonate et du sel. Cuisez 30 min, jusqu’à ce que tout s’affaisse.
    en: Add the green bananas, onion, oil, bicarbonate and salt. Cook for 30 min, until it all slumps.
  - fr: Battez au fouet de bois en détendant à l’eau chaude ; la purée doit couler lentement de la louche.
    en: Beat with a wooden whisk, loosening with hot water; the mash should slide slowly off the ladle.
