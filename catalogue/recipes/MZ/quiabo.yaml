title: {fr: Quiabo com camarão, en: Quiabo com camarão}
aliases: [caril de quiabo, gombos aux crevettes séchées]
summary:
  fr: Gombos et une poignée de crevettes séchées dans la tomate, un caril de semaine du centre du pays.
  en: Okra and a handful of dried shrimp in tomato, a weekday caril from the centre of the country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 2
freezes: true
starch: {side: mz-xima, dish: {fr: Quiabo com camarão, en: Quiabo com camarão}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: okra green, toppings: [prawn, tomato]}
ingredients:
  - 50 g dried_shrimp
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 clove garlic | écrasé | crushed
  - 3 tomato | concassées | chopped
  - 450 g okra | en tronçons | in short lengths
  - 250 ml water
  - 1.1 l water for_starch | pour la xima | for the xima
  - 330 g maize_flour for_starch
  - salt
steps:
  - fr: Rincez les crevettes séchées et faites-les revenir 4 min dans l’huile avec l’oignon et l’ail.
    en: Rinse the dried shrimp and fry them with the onion and garlic in the oil for 4 min.
  - fr: Ajoutez les tomates et laissez-les se défaire 5 min.
    en: Add the tomatoes and give them 5 min to break down.
  - fr: Mettez les gombos et l’eau, et cuisez 14 min sans couvercle, en remuant peu, jusqu’à ce qu’ils soient tendres. Goûtez et salez.
    en: Put in the okra and water, and cook with no lid for 14 min, stirring little, until tender. Taste and add salt.
  - fr: Pendant ce temps, fouettez la moitié de la farine de maïs dans l’eau, laissez bouillir 12 min et finissez la xima avec le reste, 6 min.
    en: Meanwhile, whisk half the maize flour into the water, let it boil for 12 min and finish the xima with the rest, 6 min.
    for_starch: true
