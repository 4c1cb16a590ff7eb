title: {fr: Merlu et slap chips, en: Hake and slap chips}
aliases: [vis en slaptjips, fish parcel]
summary:
  fr: Merlu en beignet et frites molles au vinaigre, déballés de leur papier le vendredi sur le port.
  en: Battered hake and limp, vinegary chips, unwrapped from their paper at the harbour on Fridays.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: sometimes
keeps: 0
art: {vessel: board, plating: beside, base: fries yellow, toppings: [fish_steak gold, lime yellow]}
ingredients:
  - 600 g white_fish_fillet | merlu | hake
  - 1 kg potato
  - 5 tbsp vinegar
  - 130 g wheat_flour
  - 1 tsp baking_powder
  - 180 ml water | très froide | very cold
  - 1 l vegetable_oil for_frying
  - 1 tsp salt
steps:
  - fr: Coupez les pommes de terre en frites épaisses, laissez-les 15 min dans la moitié du vinaigre, puis séchez-les bien.
    en: Cut the potatoes into fat chips, leave them in half the vinegar for 15 min, then dry them well.
  - fr: Cuisez-les 14 min par fournée dans l’huile à 150 °C. Salez, arrosez du reste de vinaigre et emballez-les de papier, où elles ramollissent.
    en: Cook them in the oil at 150 °C for 14 min per batch. Season, douse with the remaining vinegar and wrap in paper, where they go limp.
  - fr: Mélangez vivement la farine, la levure chimique, du sel et l’eau et plongez-y les filets de poisson.
    en: Briskly mix the flour, baking powder, salt and water and dip the fish fillets in it.
  - fr: Montez l’huile à 180 °C, faites-les frire 6 min par fournée, jusqu’à obtenir une croûte dorée, et posez-les sur les frites.
    en: Raise the oil to 180 °C, fry them for 6 min per batch, to a golden crust, and lay them on the chips.
