title: {fr: Derere, en: Derere}
aliases: [idelele]
summary:
  fr: Gombos battus en mousse sans huile, un repas léger avec un sadza de sorgho.
  en: Okra beaten to a froth without oil, a light meal with sorghum sadza.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: enamel, plating: beside, base: ball tan, sauce: okra light_green, toppings: [tomato]}
ingredients:
  - 360 g sorghum_flour
  - 1.3 l water
  - 0.25 tsp bicarbonate
  - 450 g okra | en rondelles | sliced
  - 2 tomato | en dés | diced
  - salt
steps:
  - fr: Incorporez progressivement la farine de sorgho aux quatre cinquièmes de l’eau, sur le feu, et laissez ce sadza cuire 18 min en le battant souvent.
    en: Gradually stir the sorghum flour into four fifths of the water over the heat, and cook this sadza for 18 min, beating often.
  - fr: Pendant ce temps, faites bouillir le reste de l’eau avec le bicarbonate et du sel. Jetez-y les gombos pour 6 min, sans couvrir, car ils débordent.
    en: Meanwhile, boil the remaining water with the bicarbonate and salt. Throw in the okra for 6 min, uncovered, as it boils over.
  - fr: Ajoutez les tomates, fouettez 3 min jusqu’à ce que tout file et servez dans un petit bol près du sadza.
    en: Add the tomatoes, whisk for 3 min until it is all stretchy and serve in a small bowl by the sadza.
