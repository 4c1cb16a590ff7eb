title: {fr: Chapati za maji, en: Chapati za maji}
aliases: [chapati maji]
summary:
  fr: Les « chapatis à l’eau », des crêpes à l’oignon que l’on fait quand le temps manque pour pétrir.
  en: The “water chapatis”, onion pancakes made when there is no time to knead.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
occasions: [iftar]
keeps: 1
freezes: true
goes_with: [tz-chai-ya-mchaichai]
art: {vessel: plate, plating: pile, toppings: [round_pancake yellow, onion purple]}
ingredients:
  - 230 g wheat_flour
  - 2 egg
  - 400 ml water
  - 1 tbsp sugar
  - 0.5 red_onion | haché très fin | very finely chopped
  - 2 tbsp vegetable_oil
  - 0.5 tsp salt
steps:
  - fr: Délayez la farine avec les œufs, puis l’eau, sans laisser de grumeaux. Ajoutez le sucre, l’oignon et le sel.
    en: Mix the flour with the eggs, then the water, leaving no lumps. Add the sugar, onion and salt.
  - fr: Étalez une louche dans une poêle chaude et attendez 1 min que le dessus devienne mat.
    en: Spread a ladleful in a hot pan and wait 1 min for the top to turn matt.
  - fr: Retournez, glissez un filet d’huile dessous et pressez à la cuillère 1 min pour faire dorer. Pliez et continuez.
    en: Flip, run a little oil underneath and press with a spoon for 1 min to brown. Fold and carry on.
