title: {fr: Sitfubi, en: Sitfubi}
summary:
  fr: Maïs cuit dans le lait frais, la douceur du matin quand les vaches viennent de vêler.
  en: Maize meal cooked in fresh milk, the morning treat when the cows have just calved.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 25
frequency: sometimes
keeps: 1
art: {vessel: clay, plating: pool, base: porridge cream}
ingredients:
  - 1 l milk
  - 150 g maize_flour
  - 250 ml water
  - 1 tbsp sugar
  - 1 pinch salt
steps:
  - fr: Amenez le lait au frémissement dans une casserole épaisse, avec le sel.
    en: Bring the milk to a simmer in a heavy pan with the salt.
  - fr: Mouillez la farine de maïs avec l’eau et faites-la couler dans le lait en remuant.
    en: Wet the maize flour with the water and run it into the milk, stirring.
  - fr: Cuisez 18 min au plus petit feu, sans laisser attacher, jusqu’à obtenir une bouillie onctueuse. Terminez par le sucre.
    en: Cook on the lowest heat for 18 min, without letting it catch, until smooth and rich. Finish with the sugar.
