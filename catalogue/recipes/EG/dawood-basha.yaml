title: {fr: Daoud Pacha, en: Dawood Basha}
aliases: [koftet dawood basha, داود باشا]
summary:
  fr: Petites boulettes à la cannelle en sauce tomate, sur du riz, un déjeuner qui plaît aux enfants.
  en: Little cinnamon meatballs in tomato sauce over rice, a lunch that children love.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 3
freezes: true
goes_with: [eg-salata-baladi]
starch: {side: eg-roz-abyad, dish: {fr: Daoud Pacha, en: Dawood Basha}, alternatives: [eg-roz-bil-shareya, eg-pain-baladi]}
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red, toppings: [meatball]}
ingredients:
  - 450 g minced_beef
  - 2 onion
  - 3 tbsp breadcrumbs
  - 0.5 tsp cinnamon
  - 1 tsp baharat
  - 5 tomato | mixées | blended
  - 1 tbsp ghee
  - 300 g short_grain_rice for_starch
  - 0.75 tsp salt | pour les boulettes | for the meatballs
  - salt
steps:
  - fr: Amalgamez le bœuf haché, la chapelure, le baharat, le sel mesuré et la moitié des oignons, râpée. Faites des billes de 2 cm.
    en: Combine the minced beef, breadcrumbs, baharat, measured salt and half the onions, grated. Make 2 cm balls.
  - fr: Faites-les rouler 6 min dans le ghee chaud, puis ajoutez le reste d’oignon, émincé, et faites-le fondre 4 min.
    en: Roll them around in the hot ghee for 6 min, then add the remaining onion, sliced, and soften it for 4 min.
  - fr: Versez les tomates, ajoutez la cannelle, salez et laissez la sauce napper les boulettes, 20 min à feu doux.
    en: Pour in the tomatoes, add the cinnamon, season and simmer for 20 min, until the sauce clings to the meatballs.
  - fr: Pendant ce temps, cuisez le riz 18 min sous couvercle avec de l’eau salée à 1 cm au-dessus. Creusez-le en nid pour recevoir les boulettes.
    en: Meanwhile, cook the rice under a lid for 18 min with salted water 1 cm above it. Hollow it into a nest for the meatballs.
    for_starch: true
