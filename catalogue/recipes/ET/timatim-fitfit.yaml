title: {fr: Timatim fitfit, en: Timatim fitfit}
aliases: [timatim firfir]
summary:
  fr: Salade froide de tomates et d’injera au citron, un repas sans cuisson pour les jours chauds de carême.
  en: A cold, lemony salad of tomatoes and injera, a no-cook meal for hot days in Lent.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
art: {vessel: bowl, plating: pool, base: salad beige, toppings: [tomato, onion purple, chilli green]}
ingredients:
  - 7 tomato | bien mûres | very ripe
  - 1 red_onion
  - 2 green_chilli optional
  - 1 lemon
  - 3 tbsp vegetable_oil
  - 100 ml water
  - 4 injera
  - salt
steps:
  - fr: Taillez les tomates en petits dés en gardant leur jus. Hachez l’oignon et les piments verts épépinés.
    en: Dice the tomatoes small, saving their juice. Chop the onion and deseeded green chillies.
  - fr: Assaisonnez du jus du citron, de l’huile et de sel, ajoutez l’eau et laissez dégorger 5 min.
    en: Dress with the lemon juice, oil and salt, add the water and leave for 5 min to draw the juices.
  - fr: "Incorporez les injeras en petits morceaux, du bout des doigts : elles doivent être humides, pas en bouillie."
    en: Mix in the injera in small pieces with your fingertips; it should be moist but not mushy.
