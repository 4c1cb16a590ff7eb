title: {fr: Mbuzi dry fry, en: Mbuzi dry fry}
aliases: [goat dry fry]
summary:
  fr: Chèvre bouillie puis rissolée sans sauce avec des oignons, commandée au kilo dans les boucheries.
  en: Goat boiled, then fried dry with onions, ordered by the kilo at butcheries.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: sometimes
keeps: 3
goes_with: [ke-kachumbari]
starch: {side: ke-ugali, dish: {fr: Mbuzi dry fry, en: Mbuzi dry fry}, alternatives: [ke-chapati-nature]}
art: {vessel: calabash, plating: beside, base: ball, toppings: [meat dark_brown, onion, chilli green], finish: herbs}
ingredients:
  - 900 g goat | en petits morceaux | in small pieces
  - 4 clove garlic | pilé | crushed
  - 400 ml water
  - 800 ml water for_starch | pour l’ugali | for the ugali
  - 2 tbsp vegetable_oil
  - 2 red_onion | émincés | sliced
  - 2 green_chilli optional | émincés | sliced
  - 320 g maize_flour for_starch
  - 4 tbsp fresh_coriander
  - salt
steps:
  - fr: Cuisez la viande de chèvre 1 h à couvert avec l’ail, du sel et l’eau, puis laissez le liquide s’évaporer.
    en: Cook the goat, covered, for 1 h with the garlic, salt and the water, then let the liquid boil away.
  - fr: Ajoutez l’huile et faites rissoler 8 min à feu vif, puis 6 min avec les oignons et les piments verts, en grattant les sucs.
    en: Add the oil and fry over high heat for 8 min, then for 6 min with the onions and green chillies, scraping up the crust.
  - fr: Pendant ce temps, préparez un ugali en remuant la farine de maïs 12 min dans l’eau en ébullition.
    en: Meanwhile, make ugali by stirring the maize flour in the boiling water for 12 min.
    for_starch: true
  - fr: Jetez la coriandre sur la viande bien brune.
    en: Throw the coriander over the well-browned meat.
