title: {fr: Achoura, en: Ashoura}
aliases: [عاشورا]
summary:
  fr: Entremets de blé au lait et à la rose, porté aux voisins le dixième jour de mouharram.
  en: A wheat, milk and rose pudding, carried to the neighbours on the tenth of Muharram.
type: dessert
servings: 6
minutes: 200
frequency: sometimes
keeps: 3
art: {vessel: bowl, plating: pool, base: porridge cream, toppings: [raisin, almond], finish: spice}
ingredients:
  - 150 g wheat_berries | mondé | hulled
  - 1 l water
  - 600 ml milk
  - 110 g sugar
  - 35 g cornflour
  - 1 tbsp rose_water
  - 30 g almonds optional
  - 30 g raisins optional
steps:
  - fr: Laissez le blé éclater dans l’eau, 1 h 20 à couvert, jusqu’à ce que le liquide soit court et laiteux.
    en: Let the wheat berries burst in the water for 1 h 20, covered, until the liquid is scant and cloudy.
  - fr: Mélangez le lait, le sucre et la fécule, versez sur le blé et tournez 8 min à feu moyen.
    en: Mix the milk, sugar and cornflour, pour onto the wheat and stir over medium heat for 8 min.
  - fr: Ajoutez l’eau de rose et répartissez dans des bols.
    en: Add the rose water and share between bowls.
  - fr: Après 1 h 45 au frais, ornez d’amandes et de raisins secs.
    en: After 1 h 45 in the fridge, decorate with the almonds and raisins.
