title: {fr: Ojja aux œufs, en: Egg ojja}
aliases: [ojja bel adham, ojja nature, عجة بالعظم]
summary:
  fr: Œufs brouillés dans du concentré frit à l’ail et au carvi, le premier plat qu’apprend tout étudiant.
  en: Eggs scrambled into tomato purée fried with garlic and caraway, the first dish every student learns.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
starch: {side: dz-baguette, dish: {fr: Ojja aux œufs, en: Egg ojja}, alternatives: [ma-pain-rond]}
art: {vessel: enamel, plating: beside, base: baguette, sauce: minced red, toppings: [chilli green]}
ingredients:
  - 6 egg
  - 4 tbsp tomato_paste
  - 3 green_chilli optional | doux, en rondelles | mild, sliced
  - 5 clove garlic
  - 1.5 tsp caraway
  - 2 tsp harissa optional
  - 2.5 tbsp olive_oil
  - 300 ml water
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Faites sauter les piments 2 min dans l’huile, ajoutez concentré de tomate et harissa, puis l’eau. Laissez réduire 8 min.
    en: Fry the chillies in the oil for 2 min, add the tomato purée and harissa, then the water. Reduce for 8 min.
  - fr: Écrasez au mortier l’ail, le carvi et du sel et jetez-les dans la poêle.
    en: Crush the garlic, caraway and salt in a mortar and throw them into the pan.
  - fr: Ajoutez les œufs, attendez 1 min, puis brouillez-les lentement 2 min. Ils doivent rester moelleux.
    en: Add the eggs, wait 1 min, then scramble slowly for 2 min. They should stay soft.
  - fr: Ramassez l’ojja avec des morceaux de baguette.
    en: Scoop up the ojja with pieces of the baguette.
    for_starch: true
