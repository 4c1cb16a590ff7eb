title: {fr: Sadd el-hanak, en: Sad el-hanak}
aliases: [سد الحنك]
summary:
  fr: Pâte de farine grillée au ghee, si dense qu’elle « ferme la bouche », improvisée les soirs d’hiver.
  en: A paste of flour toasted in ghee, so dense that it “stops the mouth”, improvised on winter evenings.
type: dessert
servings: 6
minutes: 25
frequency: sometimes
keeps: 3
art: {vessel: plate, plating: pile, toppings: [patty tan], finish: sesame}
ingredients:
  - 160 g wheat_flour
  - 80 g ghee
  - 130 g sugar
  - 320 ml water
  - 2 tbsp sesame_seeds optional | grillées | toasted
steps:
  - fr: Chauffez l’eau et le sucre jusqu’à dissolution.
    en: Heat the water and sugar until dissolved.
  - fr: Cuisez la farine dans le ghee 10 min à feu moyen, en remuant, jusqu’à obtenir une couleur de caramel clair.
    en: Stir the flour in the ghee over medium heat for 10 min, until light caramel in colour.
  - fr: Versez le sirop prudemment et battez 3 min, jusqu’à ce que la masse quitte les parois.
    en: Pour in the syrup cautiously and beat for 3 min, until the mass leaves the sides.
  - fr: Façonnez à la cuillère et couvrez de sésame.
    en: Shape with a spoon and cover with the sesame.
