title: {fr: Galettes congolaises, en: Congolese waffles}
aliases: [gaufres congolaises]
summary:
  fr: Petites gaufres denses héritées des Belges, cuites par seaux entiers et mangées avec le thé du matin.
  en: Small dense waffles inherited from the Belgians, baked by the bucketful and eaten with morning tea.
type: snack
meals: [breakfast]
servings: 10
minutes: 80
frequency: sometimes
occasions: [christmas]
keeps: 7
freezes: true
art: {vessel: basket, plating: pile, toppings: [biscuit gold]}
ingredients:
  - 500 g wheat_flour
  - 200 g butter | mou | soft
  - 180 g sugar
  - 4 egg
  - 2 sachet vanilla_sugar
  - 2 tsp baking_powder
steps:
  - fr: Battez le beurre avec le sucre et le sucre vanillé, puis ajoutez les œufs l’un après l’autre.
    en: Beat the butter with the sugar and vanilla sugar, then add the eggs one after another.
  - fr: Amalgamez la farine et la levure chimique à ce mélange et laissez raffermir 30 min au frais.
    en: Work the flour and baking powder into this and chill for 30 min to firm up.
  - fr: Formez de petites boules et pressez-les 3 min dans un gaufrier chaud, jusqu’à ce qu’elles soient bien dorées.
    en: Shape small balls and press them in a hot waffle iron for 3 min, until well browned.
  - fr: Faites refroidir sur une grille. Elles se gardent une semaine en boîte.
    en: Cool on a rack. They keep for a week in a box.
