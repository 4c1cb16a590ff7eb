title: {fr: Hsou, en: Hsou}
aliases: [hssou, حسو]
summary:
  fr: Potage piquant et lisse, lié à la farine et relevé de vinaigre, pour l’hiver et le ramadan ; des œufs pochés en font ici un dîner.
  en: A smooth, fiery soup thickened with flour and sharpened with vinegar, for winter and Ramadan; poached eggs make it a dinner here.
type: soup
meals: [dinner]
servings: 4
minutes: 28
frequency: sometimes
occasions: [iftar]
keeps: 1
goes_with: [tn-brik-oeuf]
starch: {side: ma-pain-rond, dish: {fr: Hsou, en: Hsou}, alternatives: [dz-baguette]}
art: {vessel: bowl, plating: pool, sauce: smooth rust red, toppings: [poached_egg], finish: spice}
ingredients:
  - 70 g wheat_flour
  - 4 egg
  - 4 clove garlic
  - 1 tbsp tomato_paste
  - 2 tsp harissa
  - 2 tsp tabil
  - 2 tbsp vinegar
  - 3 tbsp olive_oil
  - 1.3 l water
  - 300 g round_bread for_starch
  - salt
steps:
  - fr: Mettez les trois quarts de l’eau à bouillir. Écrasez l’ail et faites-le revenir 3 min à feu doux dans l’huile d’olive avec le concentré de tomate, la harissa et le tabil.
    en: Put three quarters of the water on to boil. Crush the garlic and fry it gently for 3 min in the olive oil with the tomato purée, harissa and tabil.
  - fr: Mouillez avec l’eau bouillante et salez. Délayez la farine dans le reste d’eau froide et le vinaigre, sans un grumeau.
    en: Add the boiling water and salt. Mix the flour with the remaining cold water and the vinegar, leaving no lumps.
  - fr: Versez en filet dans la casserole en fouettant, puis laissez frémir 10 min ; le potage doit napper la cuillère.
    en: Whisk it into the pan in a thin stream, then simmer for 10 min; the soup should coat the spoon.
  - fr: Cassez-y les œufs et pochez-les 5 min sans remuer. Servez brûlant.
    en: Break in the eggs and poach them for 5 min without stirring. Serve piping hot.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
