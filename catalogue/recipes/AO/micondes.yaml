title: {fr: Micondes, en: Micondes}
aliases: [miconde, micondos]
summary:
  fr: Petits anneaux sucrés et croquants, ici au coco, vendus sur les marchés et servis à Noël.
  en: Small, crunchy sweet rings, made here with coconut, sold in markets and served at Christmas.
type: snack
servings: 8
minutes: 65
frequency: sometimes
occasions: [christmas]
keeps: 7
freezes: true
art: {vessel: basket, plating: pile, toppings: [ring tan], finish: sugar}
ingredients:
  - 350 g wheat_flour
  - 110 g sugar
  - 50 g desiccated_coconut
  - 70 g margarine
  - 2 egg
  - 3 tbsp milk
  - 1 tsp baking_powder
steps:
  - fr: Écrasez la margarine avec le sucre, puis ajoutez les œufs, le lait et la noix de coco.
    en: Mash the margarine with the sugar, then add the eggs, milk and coconut.
  - fr: Incorporez la farine et la levure chimique jusqu’à pouvoir rouler la pâte.
    en: Mix in the flour and baking powder until the dough can be rolled.
  - fr: Formez des cordons, fermez-les en anneaux autour de deux doigts et espacez-les sur une plaque.
    en: Make cords, close them into rings around two fingers and space them on a tray.
  - fr: Faites dorer 20 min au four préchauffé à 180 °C.
    en: Brown for 20 min in a preheated oven at 180 °C.
