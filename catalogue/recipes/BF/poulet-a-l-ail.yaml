title: {fr: Poulet à l’ail, en: Burkinabè garlic chicken}
summary:
  fr: Poulet sauté sous une épaisse couche d’ail et de persil, commandé à plusieurs dans les jardins-maquis.
  en: Chicken sautéed under a thick coat of garlic and parsley, ordered to share in garden bars.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 2
goes_with: [bf-salade-de-crudites]
starch: {side: sn-pain, dish: {fr: Poulet à l’ail, en: Burkinabè garlic chicken}, alternatives: [ci-alloco-nature, ci-attieke-nature, ma-frites]}
art: {vessel: skillet, plating: beside, base: baguette, toppings: [drumstick, onion], finish: herbs}
ingredients:
  - 1.1 kg chicken | en petits morceaux | in small pieces
  - 14 clove garlic
  - 1 bunch parsley
  - 1 onion | émincé | sliced
  - 3 tbsp vegetable_oil
  - 1 tbsp vinegar
  - 150 ml water
  - 300 g baguette for_starch
  - salt
steps:
  - fr: Pilez l’ail et le persil avec du sel.
    en: Pound the garlic and parsley with salt.
  - fr: Cuisez le poulet 20 min à couvert avec l’eau et un quart de ce hachis, puis laissez le liquide s’évaporer.
    en: Cook the chicken, covered, for 20 min with the water and a quarter of the paste, then let the liquid boil away.
  - fr: Versez l’huile et rissolez 10 min à feu vif, jusqu’à ce que la peau soit dorée et le jus clair.
    en: Pour in the oil and fry over high heat for 10 min, until the skin is golden and the juices clear.
  - fr: Baissez le feu, ajoutez le reste du hachis, l’oignon et le vinaigre et remuez 5 min sans brunir l’ail.
    en: Lower the heat, add the remaining paste, the onion and vinegar and stir for 5 min without browning the garlic.
  - fr: Saucez avec la baguette.
    en: Mop up the juices with the baguette.
    for_starch: true
