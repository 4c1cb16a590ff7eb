title: {fr: Muriwo, en: Muriwo}
aliases: [covo, rape, imibhida]
summary:
  fr: La petite portion de feuilles vertes qui accompagne toute viande servie avec le sadza.
  en: The small helping of greens that comes with any meat served with sadza.
type: side
servings: 4
minutes: 15
frequency: everyday
keeps: 1
art: {vessel: bowl, plating: pool, sauce: leafy green, toppings: [onion]}
ingredients:
  - 400 g kale
  - 1.5 tbsp vegetable_oil
  - 0.5 onion | haché | chopped
  - salt
steps:
  - fr: Empilez les feuilles de chou kale lavées et coupez-les en lanières étroites.
    en: Stack the washed kale leaves and cut them into narrow strips.
  - fr: Faites revenir l’oignon 2 min dans l’huile, ajoutez les feuilles et du sel et remuez 5 min, jusqu’à ce qu’elles soient luisantes et juste tendres.
    en: Fry the onion in the oil for 2 min, add the leaves and salt and stir for 5 min, until shiny and just tender.
