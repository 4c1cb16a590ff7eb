title: {fr: Belila, en: Belila}
aliases: [beleela, بليلة]
summary:
  fr: Grains de blé éclatés dans du lait chaud sucré, le bol des matins d’école en hiver.
  en: Burst wheat grains in hot sweet milk, the bowl for winter school mornings.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 70
frequency: sometimes
keeps: 3
advance:
  hours: 8
  fr: La veille, couvrez le blé d’eau et réservez-le au frais.
  en: The night before, cover the wheat berries with water and keep cool.
art: {vessel: bowl, plating: pool, sauce: beans cream, toppings: [raisin, coconut]}
ingredients:
  - 200 g wheat_berries
  - 1 l water
  - 650 ml milk
  - 3 tbsp sugar
  - 30 g raisins optional
  - 2 tbsp desiccated_coconut optional
steps:
  - fr: Égouttez le blé et cuisez-le 55 min dans l’eau, à couvert, jusqu’à ce que les grains s’ouvrent.
    en: Drain the wheat berries and cook in the water, covered, for 55 min, until the grains open.
  - fr: Jetez l’excédent de liquide, ajoutez le lait et le sucre et faites frémir 8 min.
    en: Pour off any spare liquid, add the milk and sugar and simmer for 8 min.
  - fr: Servez très chaud, avec les raisins secs et la noix de coco.
    en: Serve very hot, with the raisins and coconut.
