title: {fr: Dafina, en: Dafina}
aliases: [skhina, adafina, سخينة, دفينة]
summary:
  fr: Le plat du shabbat des juifs marocains, où bœuf, œufs, blé et pommes de terre brunissent des heures au four.
  en: The Moroccan Jewish Sabbath dish, in which beef, eggs, wheat and potatoes brown for hours in the oven.
type: main
meals: [lunch]
servings: 6
minutes: 450
festive: true
frequency: regional
keeps: 3
goes_with: [ma-salade-betteraves, ma-khizou-mchermel]
advance:
  hours: 12
  fr: La veille, mettez les pois chiches à tremper.
  en: The day before, put the chickpeas to soak.
art: {vessel: pot, plating: pool, sauce: clear brown, toppings: [meat, potato caramel, egg tan, chickpeas]}
ingredients:
  - 900 g beef | en un morceau | in one piece
  - 180 g chickpeas
  - 900 g potato | petites, pelées | small, peeled
  - 6 egg | lavés | washed
  - 200 g wheat_berries
  - 4 dates
  - 10 clove garlic
  - 2 tsp paprika
  - 1 tsp turmeric
  - 2 pinch nutmeg
  - 3 tbsp vegetable_oil
  - 2 l water
  - salt
steps:
  - fr: Dans une grande cocotte, faites bouillir fort les pois chiches égouttés 10 min dans l’eau.
    en: In a large casserole, boil the drained chickpeas hard in the water for 10 min.
  - fr: Ajoutez le bœuf, les pommes de terre, les œufs en coquille, les dattes, l’ail, le curcuma, la muscade et du sel. Ramenez à ébullition et écumez.
    en: Add the beef, potatoes, eggs in their shells, dates, garlic, turmeric, nutmeg and salt. Return to the boil and skim.
  - fr: Enfermez le blé dans un sac de cuisson avec l’huile, le paprika et deux fois son volume d’eau, en lui laissant la place de gonfler. Posez-le sur le dessus.
    en: Seal the wheat in a roasting bag with the oil, paprika and twice its volume of water, leaving room for it to swell. Rest it on top.
  - fr: Couvrez et laissez 7 h au four préchauffé à 130 °C, en vérifiant que le liquide reste à mi-hauteur, jusqu’à ce que tout soit couleur caramel.
    en: Cover and leave in a preheated oven at 130 °C for 7 h, checking that the liquid stays halfway up, until everything is caramel-coloured.
  - fr: Écalez les œufs et présentez chaque élément dans son propre plat.
    en: Shell the eggs and present each part in its own dish.
