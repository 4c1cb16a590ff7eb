title: {fr: Patates douces et thé de balacate, en: Sweet potatoes with lemongrass tea}
aliases: [batata-doce cozida, chá de balacate]
summary:
  fr: Patates à chair orange et infusion de citronnelle de la cour, le matabicho de la saison fraîche.
  en: Orange-fleshed sweet potatoes and a brew of lemongrass from the yard, the cool-season matabicho.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
same_as: cd-patates-douces-the
art: {vessel: enamel, plating: pool, base: tubers orange}
ingredients:
  - 1 kg sweet_potato | à chair orange | orange-fleshed
  - 3 lemongrass
  - 1 l water | pour l’infusion | for the brew
  - 2 tbsp sugar
  - salt
steps:
  - fr: Lavez les patates douces, coupez-les en tronçons sans les peler et faites-les bouillir 22 min à l’eau salée.
    en: Wash the sweet potatoes, cut them into lengths without peeling and boil in salted water for 22 min.
  - fr: Pendant ce temps, froissez la citronnelle, faites-la bouillir 8 min dans l’eau mesurée et ajoutez le sucre.
    en: Meanwhile, bruise the lemongrass, boil it in the measured water for 8 min and add the sugar.
  - fr: Égouttez les patates, que chacun épluche, et servez l’infusion brûlante.
    en: Drain the sweet potatoes, for everyone to peel their own, and serve the brew scalding.
