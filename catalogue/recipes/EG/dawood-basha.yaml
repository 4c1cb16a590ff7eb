title: {fr: Daoud Pacha, en: Dawood Basha}
aliases: [koftet dawood basha]
summary:
  fr: Petites boulettes à la cannelle en sauce tomate, sur du riz, un déjeuner qui plaît aux enfants.
  en: Little cinnamon meatballs in tomato sauce over rice, a lunch that children love.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red, toppings: [meatball]}
ingredients:
  - 450 g minced_beef
  - 2 onion
  - 3 tbsp breadcrumbs
  - 0.5 tsp cinnamon
  - 1 tsp baharat
  - 5 tomato | mixées | blended
  - 1 tbsp ghee
  - 300 g short_grain_rice
  - salt
steps:
  - fr: Amalgamez le bœuf haché, la chapelure, le baharat, du sel et la moitié des oignons, râpée. Faites des billes de 2 cm.
    en: Combine the minced beef, breadcrumbs, baharat, salt and half the onions, grated. Make 2 cm balls.
  - fr: Faites-les rouler 6 min dans le ghee chaud, puis ajoutez le reste d’oignon, émincé, et faites-le fondre 4 min.
    en: Roll them around in the hot ghee for 6 min, then add the remaining onion, sliced, and soften it for 4 min.
  - fr: Versez les tomates, ajoutez la cannelle et laissez la sauce napper les boulettes, 20 min à feu doux.
    en: Pour in the tomatoes, add the cinnamon and simmer for 20 min, until the sauce clings to the meatballs.
  - fr: Pendant ce temps, cuisez le riz 18 min sous couvercle avec de l’eau salée à 1 cm au-dessus. Creusez-le en nid pour recevoir les boulettes.
    en: Meanwhile, cook the rice under a lid for 18 min with salted water 1 cm above it. Hollow it into a nest for the meatballs.
