title: {fr: Koeksisters, en: Koeksisters}
summary:
  fr: Tresses frites plongées dans un sirop glacé, croquantes et ruisselantes, la fierté des ventes de paroisse.
  en: Fried plaits plunged into ice-cold syrup, crunchy and dripping, the pride of church sales.
type: dessert
servings: 8
minutes: 185
frequency: sometimes
keeps: 4
freezes: true
art: {vessel: plate, plating: pile, toppings: [twist gold], finish: syrup}
ingredients:
  - 400 g sugar
  - 200 ml water
  - 15 g ginger | en lamelles | sliced
  - 0.5 lemon
  - 260 g wheat_flour
  - 3 tsp baking_powder
  - 30 g butter
  - 150 ml milk
  - 750 ml vegetable_oil for_frying
steps:
  - fr: Faites bouillir 8 min le sucre, l’eau, le gingembre et le jus du citron. Refroidissez la casserole dans de l’eau froide, puis mettez ce sirop 1 h au congélateur avant de le garder au réfrigérateur.
    en: Boil the sugar, water, ginger and lemon juice for 8 min. Cool the pan in cold water, then put this syrup in the freezer for 1 h before moving it to the fridge.
  - fr: Frottez le beurre dans la farine et la levure chimique, ajoutez le lait et pétrissez 5 min. Laissez reposer 1 h.
    en: Rub the butter into the flour and baking powder, add the milk and knead for 5 min. Rest for 1 h.
  - fr: Abaissez la pâte, coupez des rectangles longs comme le doigt, fendez-les en brins et tressez-les en pinçant les bouts.
    en: Roll out the dough, cut finger-length rectangles, slit them into strands and plait, pinching the ends.
  - fr: Faites-les frire 4 min par fournée dans l’huile à 175 °C.
    en: Fry them in the oil at 175 °C for 4 min per batch.
  - fr: Immergez-les aussitôt 1 min dans le sirop, tenu très froid sur un saladier d’eau glacée, et égouttez sur une grille.
    en: Dunk them at once for 1 min in the syrup, kept very cold over a bowl of chilled water, and drain on a rack.
