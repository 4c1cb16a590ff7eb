title: {fr: Phala la mpunga, en: Phala la mpunga}
summary:
  fr: Bouillie de riz à l’arachide, le petit-déjeuner des rizières de Karonga et du bord du lac.
  en: Rice porridge with peanut flour, breakfast in the paddies of Karonga and along the lake.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 40
frequency: everyday
occasions: [iftar]
keeps: 1
art: {vessel: bowl, plating: pool, base: porridge beige, toppings: [peanut]}
ingredients:
  - 190 g rice
  - 1.3 l water
  - 70 g peanut_flour
  - 3 tbsp sugar
  - salt
steps:
  - fr: Faites bouillir le riz à découvert dans l’eau légèrement salée, 22 min, jusqu’à ce qu’il s’ouvre.
    en: Boil the rice, uncovered, in the lightly salted water for 22 min, until it splits.
  - fr: Tamisez la poudre d’arachide au-dessus en remuant et laissez cuire 12 min.
    en: Sift the ground peanuts over it, stirring, and cook for 12 min.
  - fr: Ajoutez le sucre quand la bouillie est laiteuse et servez-la avant qu’elle n’épaississe trop.
    en: Add the sugar once the porridge is milky and serve before it gets too thick.
