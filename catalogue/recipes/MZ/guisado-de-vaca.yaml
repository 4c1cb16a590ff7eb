title: {fr: Guisado de vaca, en: Guisado de vaca}
aliases: [carne guisada, caril de vaca]
summary:
  fr: Bœuf braisé à l’ail et au laurier avec des pommes de terre, pour les dimanches et les cérémonies de famille.
  en: Beef braised with garlic, bay and potatoes, for Sundays and family ceremonies.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: sometimes
occasions: [ceremony]
keeps: 3
goes_with: [mz-salada]
starch: {side: tz-wali-mweupe, dish: {fr: Guisado de vaca, en: Guisado de vaca}, alternatives: [mz-xima]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth brown, toppings: [meat, potato, carrot]}
ingredients:
  - 550 g beef | en cubes | cubed
  - 4 clove garlic | pilé | crushed
  - 1 tbsp vinegar
  - 2 bay_leaf
  - 2 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 3 tomato | concassées | chopped
  - 600 ml water
  - 2 potato | en quartiers | quartered
  - 2 carrot | en tronçons | in chunks
  - 300 g rice for_starch
  - salt
steps:
  - fr: Mélangez le bœuf avec l’ail, le vinaigre, le laurier et du sel, puis faites-le roussir 10 min dans l’huile avec les oignons.
    en: Toss the beef with the garlic, vinegar, bay leaves and salt, then brown it with the onions in the oil for 10 min.
  - fr: Ajoutez les tomates et l’eau, couvrez et laissez braiser 1 h 10 à petit feu.
    en: Add the tomatoes and water, cover and braise on a low flame for 1 h 10.
  - fr: Ajoutez les pommes de terre et les carottes et poursuivez 25 min, jusqu’à ce qu’elles soient tendres et la sauce liée.
    en: Add the potatoes and carrots and go on for 25 min, until they are tender and the gravy has thickened.
  - fr: Pendant ce temps, lavez le riz et laissez-le cuire doucement 18 min, couvert, dans le double de son volume d’eau salée.
    en: Meanwhile, wash the rice and let it cook softly for 18 min, covered, in twice as much salted water.
    for_starch: true
