title: {fr: Maraq baamiye, en: Maraq baamiye}
aliases: [ragoût de gombos somalien, Somali okra stew]
summary:
  fr: Gombos et bœuf mijotés à la tomate, avec une pointe de tamarin, un déjeuner des régions du Sud.
  en: Okra and beef stewed with tomato and a touch of tamarind, a lunch of the southern regions.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: everyday
keeps: 3
freezes: true
goes_with: [so-basbaas]
starch: {side: mu-riz-blanc, dish: {fr: Maraq baamiye, en: Maraq baamiye}, alternatives: [so-soor-nature, so-kimis]}
art: {vessel: enamel, plating: beside, base: rice, sauce: okra rust, toppings: [okra, meat]}
ingredients:
  - 350 g beef | en petits cubes | in small cubes
  - 350 g okra | coupés en deux | halved
  - 1 onion | haché | chopped
  - 4 tomato | hachées | chopped
  - 3 clove garlic | pilées | crushed
  - 2 tsp xawaash
  - 15 g tamarind | sans graines | seedless
  - 2 tbsp vegetable_oil
  - 500 ml water
  - 300 g basmati_rice for_starch
  - salt
steps:
  - fr: Faites revenir le bœuf, l’oignon et le xawaash 8 min dans l’huile. Mouillez avec l’eau et laissez la viande s’attendrir 45 min à couvert.
    en: Fry the beef, onion and xawaash in the oil for 8 min. Add the water and let the meat soften for 45 min under a lid.
  - fr: Défaites le tamarin dans le bouillon, puis ajoutez les tomates, l’ail, les gombos et du sel.
    en: Dissolve the tamarind in the broth, then add the tomatoes, garlic, okra and salt.
  - fr: Poursuivez 20 min à découvert, jusqu’à ce que les gombos soient mous et aient lié la sauce.
    en: Go on for 20 min uncovered, until the okra is soft and has thickened the sauce.
  - fr: Pendant ce temps, faites gonfler le riz 14 min à couvert dans une fois et demie son volume d’eau salée. Servez-le dessous.
    en: Meanwhile, cook the rice, covered, for 14 min in one and a half times its volume of salted water. Serve it underneath.
    for_starch: true
