title: {fr: Dipain frire, en: Dipain frire}
aliases: [dipin frir, pain frit]
summary:
  fr: Tranches de pain en beignet de pois chiche, prises avec le thé du matin chez le marchand de gâteaux.
  en: Bread slices in chickpea batter, taken with morning tea at the fritter stall.
type: snack
meals: [breakfast]
servings: 4
minutes: 25
frequency: sometimes
occasions: [iftar]
keeps: 0
art: {vessel: basket, plating: pile, toppings: [bread_slice yellow, chilli green]}
ingredients:
  - 8 slice baguette
  - 130 g chickpea_flour
  - 0.5 tsp baking_powder
  - 1 pinch turmeric
  - 2 spring_onion | ciselés | chopped
  - 170 ml water
  - 400 ml vegetable_oil for_frying
  - 0.5 tsp salt
steps:
  - fr: Fouettez la farine de pois chiche, la levure chimique, le curcuma, le sel et l’eau, puis ajoutez les oignons verts.
    en: Whisk the chickpea flour, baking powder, turmeric, salt and water, then add the spring onions.
  - fr: Enrobez-en les tranches de baguette sans les laisser tremper.
    en: Coat the baguette slices in it without letting them soak.
  - fr: Faites-les gonfler 2 min par face et par fournée dans l’huile à 175 °C et égouttez-les sur la tranche.
    en: Puff them in the oil at 175 °C for 2 min a side per batch and drain on their edges.
