title: {fr: Roz bel laban, en: Roz bel laban}
aliases: [riz au lait égyptien, رز بلبن, أرز باللبن]
summary:
  fr: Le riz au lait très crémeux des laiteries, que l’on prend froid après un kochari.
  en: The very creamy rice pudding of dairy shops, eaten cold after koshari.
type: dessert
servings: 6
minutes: 165
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: porridge white, toppings: [coconut]}
ingredients:
  - 110 g short_grain_rice
  - 280 ml water
  - 1 l milk
  - 110 g sugar
  - 2 tbsp cornflour
  - 80 ml cream
  - 1 tsp vanilla_extract
  - 2 tbsp desiccated_coconut optional
steps:
  - fr: Faites crever le riz dans l’eau, 12 min à couvert.
    en: Cook the rice in the water, covered, for 12 min, until it splits.
  - fr: Ajoutez le sucre et presque tout le lait ; laissez frémir 20 min en remuant.
    en: Add the sugar and nearly all the milk; simmer for 20 min, stirring.
  - fr: Incorporez la fécule délayée dans le lait restant, la crème et la vanille, et cuisez 3 min.
    en: Stir in the cornflour slaked in the remaining milk, the cream and vanilla, and cook for 3 min.
  - fr: Coulez en ramequins, poudrez de noix de coco et faites prendre 2 h au réfrigérateur.
    en: Pour into pots, dust with the coconut and set in the fridge for 2 h.
