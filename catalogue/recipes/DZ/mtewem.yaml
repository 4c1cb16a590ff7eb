title: {fr: Mtewem, en: Mtewem}
aliases: [mtouem, mthawem, مثوم]
summary:
  fr: Boulettes et agneau dans une sauce à l’ail et au cumin, semés d’amandes, un classique des réceptions algéroises.
  en: Meatballs and lamb in a garlic and cumin sauce, strewn with almonds, a classic for guests in Algiers.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 95
festive: true
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 3
freezes: true
goes_with: [dz-bourek]
starch: {side: ma-pain-rond, dish: {fr: Mtewem, en: Mtewem}, alternatives: [dz-kesra-nature, dz-baguette]}
art: {vessel: plate, plating: pool, sauce: smooth tan, toppings: [meatball, meat, chickpeas, almond]}
ingredients:
  - 500 g lamb | en morceaux | in pieces
  - 500 g minced_beef
  - 12 clove garlic
  - 3 tsp cumin
  - 1 tsp black_pepper
  - 1 egg
  - 3 tbsp breadcrumbs
  - 1 tin tinned_chickpeas | égouttés | drained
  - 50 g almonds optional | mondées | blanched
  - 1 tbsp smen
  - 800 ml water
  - 2 round_bread for_starch
  - 1.5 tsp salt
steps:
  - fr: Pilez l’ail avec le cumin, le poivre et le sel. Faites revenir l’agneau 8 min dans le smen avec la moitié de cette pâte, à feu doux pour qu’elle ne brûle pas.
    en: Pound the garlic with the cumin, pepper and salt. Fry the lamb in the smen with half this paste for 8 min, gently so that it does not catch.
  - fr: Mouillez avec l’eau et laissez attendrir 55 min sous un couvercle.
    en: Add the water and leave to become tender under a lid for 55 min.
  - fr: Pendant ce temps, malaxez le bœuf haché, l’œuf, la chapelure et le reste d’ail pilé, puis roulez des boulettes de 3 cm.
    en: Meanwhile, knead the minced beef, egg, breadcrumbs and remaining garlic paste, then roll 3 cm meatballs.
  - fr: Pochez-les 20 min dans la sauce avec les pois chiches, à découvert, jusqu’à ce qu’elle soit courte.
    en: Poach them in the sauce with the chickpeas for 20 min, uncovered, until little liquid remains.
  - fr: Dorez les amandes 3 min à sec et jetez-les sur le plat.
    en: Toast the almonds in a dry pan for 3 min and scatter them over the dish.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
