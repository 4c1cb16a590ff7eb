title: {fr: Qatayef, en: Qatayef}
aliases: [atayef, قطايف]
summary:
  fr: Petites crêpes fermées sur des noix, frites et passées au sirop, qu’on ne trouve que pendant le ramadan.
  en: Small pancakes sealed round walnuts, fried and dipped in syrup, found only during Ramadan.
type: dessert
servings: 8
minutes: 90
frequency: sometimes
occasions: [iftar]
keeps: 0
art: {vessel: plate, plating: pile, toppings: [turnover caramel], finish: syrup}
ingredients:
  - 200 g wheat_flour
  - 70 g fine_semolina
  - 1 tsp dried_yeast
  - 1 tsp baking_powder
  - 420 ml water | tiède | warm
  - 120 g walnuts | hachées | chopped
  - 40 g raisins
  - 250 g sugar
  - 0.5 lime
  - 500 ml vegetable_oil for_frying
steps:
  - fr: Mixez la farine, la semoule, la levure boulangère, la levure chimique et l’eau, puis laissez buller 30 min.
    en: Blend the flour, semolina, yeast, baking powder and water, then leave to bubble for 30 min.
  - fr: Pendant ce temps, mouillez le sucre d’eau à hauteur, ajoutez le jus du citron vert et faites bouillir 8 min.
    en: Meanwhile, just cover the sugar with water, add the lime juice and boil for 8 min.
  - fr: Cuisez des crêpes de 9 cm sur une seule face, 1 min, et gardez-les sous un linge.
    en: Cook 9 cm pancakes on one side only, for 1 min, and keep them under a cloth.
  - fr: Garnissez le côté alvéolé de noix et de raisins secs, pliez et pincez fort.
    en: Fill the pitted side with the walnuts and raisins, fold and pinch hard.
  - fr: Dorez 3 min par fournée dans l’huile à 175 °C et passez aussitôt dans le sirop froid.
    en: Brown in the oil at 175 °C for 3 min per batch and dip at once in the cold syrup.
