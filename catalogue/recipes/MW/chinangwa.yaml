title: {fr: Chinangwa et thé, en: Chinangwa with tea}
aliases: [chinangwa, manioc bouilli]
summary:
  fr: Manioc doux bouilli et thé noir sucré, le petit-déjeuner quand le pain est trop cher.
  en: Boiled sweet cassava and sweet black tea, breakfast when bread costs too much.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
art: {vessel: enamel, plating: pool, base: tubers white}
ingredients:
  - 900 g cassava
  - 1 l water | pour le thé | for the tea
  - 3 tsp black_tea
  - 3 tbsp sugar
  - salt
steps:
  - fr: Incisez l’écorce du manioc et soulevez-la d’une pièce. Coupez la racine en quartiers et enlevez le cordon du milieu.
    en: Slit the bark of the cassava and lift it off in one piece. Quarter the root and cut out the core.
  - fr: Faites-le bouillir 25 min à découvert dans beaucoup d’eau salée, jusqu’à ce qu’il soit farineux de part en part. Jetez cette eau.
    en: Boil it uncovered in lots of salted water for 25 min, until floury all the way through. Throw this water away.
  - fr: Pendant ce temps, faites infuser le thé noir dans l’eau mesurée, bouillante, et ajoutez le sucre. Buvez-le avec le manioc chaud.
    en: Meanwhile, brew the black tea in the measured water, boiling, and add the sugar. Drink it with the hot cassava.
