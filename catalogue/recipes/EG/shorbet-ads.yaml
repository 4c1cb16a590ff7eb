title: {fr: Chorbet ads, en: Shorbet ads}
aliases: [soupe de lentilles égyptienne, شوربة عدس]
summary:
  fr: Velouté jaune de lentilles au cumin et au pain grillé, que l’on prépare dès la première nuit froide.
  en: Smooth yellow lentil soup with cumin and toasted bread, made on the first cold night of the year.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
freezes: true
starch: {side: eg-pain-baladi, dish: {fr: Chorbet ads, en: Shorbet ads}, alternatives: [et-dabo]}
art: {vessel: bowl, plating: pool, sauce: smooth gold, toppings: [chips tan, lime], finish: spice}
ingredients:
  - 280 g red_lentils
  - 1 onion | en dés | diced
  - 2 carrot | râpées | grated
  - 1 tomato | en quartiers | quartered
  - 4 clove garlic | hachées | chopped
  - 2 tsp cumin
  - 2 tbsp ghee
  - 1.4 l water | bouillante | boiling
  - 3 pita for_starch | ou pain baladi | or baladi bread
  - 1 lime
  - salt
steps:
  - fr: Faites bouillir dans l’eau les lentilles lavées, l’oignon, les carottes et la tomate 18 min, jusqu’à ce que tout se défasse.
    en: Boil the washed lentils, onion, carrots and tomato in the water for 18 min, until everything falls apart.
  - fr: Pendant ce temps, faites dorer l’ail et le cumin dans le ghee.
    en: Meanwhile, fry the garlic and cumin in the ghee until golden.
  - fr: Mixez la soupe avec cet ail et du sel, puis redonnez un bouillon.
    en: Blend the soup with this garlic and salt, then bring it back to the boil.
  - fr: Pendant ce temps, grillez le pain pita en morceaux 5 min dans une poêle sèche, pour en parsemer les bols.
    en: Meanwhile, toast the torn pitta in a dry pan for 5 min, to scatter over the bowls.
    for_starch: true
  - fr: Servez avec des quartiers de citron vert.
    en: Serve with wedges of lime.
