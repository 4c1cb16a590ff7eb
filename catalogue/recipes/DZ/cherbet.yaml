title: {fr: Cherbet, en: Cherbet}
aliases: [cherbet el qares, citronnade de Boufarik, شاربات]
summary:
  fr: Citronnade de la Mitidja à la fleur d’oranger, troublée d’un peu de lait, vendue partout pendant le ramadan.
  en: Mitidja lemonade with orange blossom, clouded with a little milk and sold everywhere in Ramadan.
type: drink
servings: 6
minutes: 75
frequency: sometimes
occasions: [iftar]
keeps: 1
art: {vessel: glass, plating: pool, sauce: smooth yellow, toppings: [lime yellow, ice]}
ingredients:
  - 4 lemon
  - 150 g sugar
  - 1.2 l water
  - 80 ml milk
  - 2 tbsp orange_blossom_water
steps:
  - fr: Chauffez le sucre 5 min avec un quart de l’eau et quelques rubans de zeste de citron.
    en: Heat the sugar for 5 min with a quarter of the water and a few ribbons of lemon zest.
  - fr: Filtrez dans une carafe, complétez avec le reste d’eau, le jus des citrons et l’eau de fleur d’oranger. Mettez 1 h au froid.
    en: Strain into a jug and top up with the remaining water, the lemon juice and orange blossom water. Refrigerate for 1 h.
  - fr: Ajoutez le lait en fouettant juste avant de servir.
    en: Whisk in the milk just before serving.
