title: {fr: Sombi, en: Sombi}
aliases: [sombi coco, riz au lait de coco]
summary:
  fr: Riz au lait de coco assez coulant, mangé tiède le matin ou en fin de soirée.
  en: A loose coconut rice pudding, eaten warm in the morning or late in the evening.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 35
frequency: everyday
occasions: [suhoor, iftar]
keeps: 1
art: {vessel: calabash, plating: pool, base: porridge white, toppings: [coconut]}
ingredients:
  - 170 g broken_rice
  - 800 ml water
  - 300 ml coconut_milk
  - 60 g sugar
  - 1 tsp vanilla_extract
  - 2 tbsp desiccated_coconut optional
  - 1 pinch salt
steps:
  - fr: Faites éclater le riz 18 min dans l’eau salée, à feu moyen et sans couvercle.
    en: Cook the rice in the salted water, uncovered, over medium heat for 18 min, until the grains burst.
  - fr: Ajoutez le lait de coco, le sucre et la vanille et laissez frémir 10 min en remuant.
    en: Add the coconut milk, sugar and vanilla and simmer for 10 min, stirring.
  - fr: Blondissez la noix de coco râpée 2 min à sec et parsemez-en les bols.
    en: Toast the desiccated coconut in a dry pan for 2 min and scatter it over the bowls.
