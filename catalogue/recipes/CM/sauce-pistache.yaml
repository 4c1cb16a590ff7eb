title: {fr: Sauce pistache et igname, en: Cameroonian egusi stew with yam}
aliases: [sauce de pistache, egusi stew]
summary:
  fr: Sauce blonde de graines de courge à la tomate et au bœuf, sans feuilles, servie à midi avec de l’igname.
  en: A pale egusi sauce with tomato and beef and no greens, served at midday with yam.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-igname-nature, dish: {fr: Sauce pistache, en: Cameroonian egusi stew}, alternatives: [ci-riz-blanc, cm-plantains-bouillis, cm-macabo-bouilli]}
art: {vessel: clay, plating: beside, base: tubers cream, sauce: minced gold, toppings: [meat]}
ingredients:
  - 150 g egusi | moulues | ground
  - 400 g beef | en morceaux | in pieces
  - 3 tomato
  - 1 onion
  - 3 clove garlic
  - 10 g ginger
  - 2 tbsp vegetable_oil
  - 1 kg yam for_starch
  - 800 ml water
  - salt
steps:
  - fr: Faites mijoter le bœuf 45 min à couvert dans l’eau salée avec l’ail et le gingembre pilés.
    en: Simmer the beef, covered, for 45 min in the salted water with the pounded garlic and ginger.
  - fr: Dans une autre marmite, faites frire l’oignon et les tomates hachés 8 min dans l’huile, puis ajoutez la viande et son bouillon.
    en: In another pot, fry the chopped onion and tomatoes in the oil for 8 min, then add the meat and its broth.
  - fr: Humectez l’égousi pour en faire une pâte et déposez-la par cuillerées dans la sauce. Couvrez et laissez prendre 25 min à feu doux, en ne remuant qu’à mi-cuisson. La sauce doit être grumeleuse.
    en: Moisten the egusi to a paste and drop it into the sauce by spoonfuls. Cover and let it set for 25 min over low heat, stirring only halfway. The sauce should look curdled.
  - fr: Pendant ce temps, faites bouillir l’igname pelée en tranches 20 min à l’eau salée. Égouttez-la et servez-la sous la sauce.
    en: Meanwhile, boil the peeled, sliced yam in salted water for 20 min. Drain it and serve it under the sauce.
    for_starch: true
