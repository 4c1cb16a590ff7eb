title: {fr: Uji wa lishe, en: Uji wa lishe}
summary:
  fr: Bouillie fortifiante de plusieurs céréales et d’arachide, le petit-déjeuner des écoliers.
  en: A strengthening porridge of mixed grains and peanuts, breakfast for schoolchildren.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: cup, plating: pool, base: porridge tan, toppings: [peanut]}
ingredients:
  - 70 g finger_millet_flour
  - 50 g maize_flour
  - 30 g rice_flour
  - 40 g peanut_flour
  - 1.1 l water
  - 250 ml milk
  - 3 tbsp sugar
steps:
  - fr: Mêlez dans la casserole la farine d’éleusine, la farine de maïs, la farine de riz et la poudre d’arachide, puis l’eau froide.
    en: Mix the finger millet flour, maize flour, rice flour and ground peanuts in the pan, then the cold water.
  - fr: Amenez à ébullition au fouet et laissez cuire 20 min à feu doux, car ce mélange demande plus de temps qu’une farine seule.
    en: Whisk to the boil and cook over low heat for 20 min, as this blend needs longer than a single flour.
  - fr: Allongez avec le lait, ajoutez le sucre et ramenez à ébullition.
    en: Thin with the milk, add the sugar and bring it back to a bubble.
