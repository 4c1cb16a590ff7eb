title: {fr: Boules coco à la confiture, en: Jam and coconut snowballs}
aliases: [richbond, halwa del kouk, حلوة الكوك, ريشبوند]
summary:
  fr: Deux biscuits collés, trempés dans l’abricot et roulés dans la coco, le gâteau d’Aïd de toutes les enfances.
  en: Paired biscuits dipped in apricot and rolled in coconut, the Eid treat of every childhood.
type: dessert
servings: 10
minutes: 80
frequency: sometimes
occasions: [eid_fitr]
keeps: 5
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: clay, plating: pile, toppings: [fritter cream, coconut], finish: sugar}
ingredients:
  - 320 g wheat_flour
  - 2 egg
  - 70 g sugar
  - 100 ml vegetable_oil
  - 1 sachet baking_powder
  - 280 g apricot_jam
  - 3 tbsp orange_blossom_water
  - 120 g desiccated_coconut
steps:
  - fr: Mélangez œufs, sucre et huile, puis ajoutez la levure chimique et la farine jusqu’à obtenir une pâte tendre.
    en: Mix the eggs, sugar and oil, then add the baking powder and flour to make a soft dough.
  - fr: Posez des billes de pâte sur une plaque et cuisez-les 12 min au four préchauffé à 180 °C ; seul le dessous doit colorer.
    en: Put marble-sized balls of dough on a tray and bake in a preheated oven at 180 °C for 12 min; only the undersides should colour.
  - fr: Collez-les dos à dos avec un peu de confiture. Chauffez le reste 3 min avec la fleur d’oranger.
    en: Stick them back to back with a little jam. Warm the rest with the orange blossom water for 3 min.
  - fr: Baignez-y les boules, égouttez-les et roulez-les dans la noix de coco.
    en: Dip the balls in it, drain and roll in the coconut.
