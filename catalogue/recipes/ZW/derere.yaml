title: {fr: Derere, en: Derere}
aliases: [idelele]
summary:
  fr: Gombos battus en mousse sans huile, un repas léger avec un sadza de sorgho.
  en: Okra beaten to a froth without oil, a light meal with sorghum sadza.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
same_as: zm-delele
starch: {side: zw-sadza-remapfunde, dish: {fr: Derere, en: Derere}, alternatives: [zw-sadza]}
art: {vessel: enamel, plating: beside, base: ball tan, sauce: okra light_green, toppings: [tomato]}
ingredients:
  - 360 g sorghum_flour for_starch
  - 260 ml water
  - 1 l water for_starch | pour le sadza | for the sadza
  - 0.25 tsp bicarbonate
  - 450 g okra | en rondelles | sliced
  - 2 tomato | en dés | diced
  - salt
steps:
  - fr: Incorporez progressivement la farine de sorgho à l’eau, sur le feu, et laissez ce sadza cuire 18 min en le battant souvent.
    en: Gradually stir the sorghum flour into the water over the heat, and cook this sadza for 18 min, beating often.
    for_starch: true
  - fr: Faites bouillir l’eau avec le bicarbonate et du sel. Jetez-y les gombos pour 6 min, sans couvrir, car ils débordent.
    en: Boil the water with the bicarbonate and salt. Throw in the okra for 6 min, uncovered, as it boils over.
  - fr: Ajoutez les tomates, fouettez 3 min jusqu’à ce que tout file et servez dans un petit bol.
    en: Add the tomatoes, whisk for 3 min until it is all stretchy and serve in a small bowl.
