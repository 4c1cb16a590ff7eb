title: {fr: Kalembula, en: Kalembula}
summary:
  fr: Feuilles de patate douce tombées à l’huile avec des tomates, la verdure de tous les repas d’été.
  en: Sweet potato leaves wilted in oil with tomatoes, the greens at every summer meal.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: pool, sauce: leafy dark_green, toppings: [tomato]}
ingredients:
  - 500 g sweet_potato_leaves
  - 1.5 tbsp vegetable_oil
  - 2 tomato | en tranches | sliced
  - salt
steps:
  - fr: Détachez les feuilles de patate douce de leurs queues et séchez-les parfaitement, sinon elles deviennent gluantes.
    en: Pick the sweet potato leaves from their stalks and dry them completely, or they turn slimy.
  - fr: Mettez-les dans l’huile chaude, étalez les tomates dessus, salez et attendez 4 min sans ajouter d’eau.
    en: Put them in the hot oil, spread the tomatoes on top, season and wait 4 min without adding water.
  - fr: Mélangez et cuisez encore 3 min, jusqu’à ce qu’elles soient presque noires et luisantes.
    en: Mix and cook for 3 min more, until nearly black and glossy.
