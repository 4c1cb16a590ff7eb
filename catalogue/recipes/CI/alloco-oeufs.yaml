title: {fr: Alloco aux œufs durs, en: Alloco with boiled eggs}
aliases: [alloco œuf]
summary:
  fr: L’assiette du soir des allocodromes, où les œufs durs passent eux aussi dans la friture.
  en: The evening plate at alloco stalls, where the boiled eggs take a turn in the fryer too.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 0
art: {vessel: enamel, plating: pile, sauce: onion red, toppings: [plantain gold, egg, onion]}
ingredients:
  - 5 ripe_plantain
  - 6 egg
  - 600 ml vegetable_oil for_frying
  - 2 onion | émincés | sliced
  - 1 tbsp tomato_paste
  - 1 tsp chilli_powder optional
  - 100 ml water
  - salt
steps:
  - fr: Coupez les plantains pelés en rondelles obliques et faites-les frire dans l’huile à 170 °C, 6 min par fournée. Égouttez bien.
    en: Slice the peeled plantains on the slant and fry in the oil at 170 °C for 6 min per batch. Drain well.
  - fr: Pendant ce temps, faites durcir les œufs 10 min. Écalez-les et séchez-les soigneusement.
    en: Meanwhile, hard-boil the eggs for 10 min. Shell them and dry them carefully.
  - fr: Piquez les œufs pour qu’ils n’éclatent pas et dorez-les 2 min par fournée dans la friture.
    en: Prick the eggs so that they do not burst and brown them in the fryer for 2 min per batch.
  - fr: Dans un peu de cette huile, cuisez les oignons 7 min avec le concentré de tomate, le piment, l’eau et du sel. Versez sur les œufs et l’alloco.
    en: In a little of that oil, cook the onions for 7 min with the tomato purée, chilli powder, water and salt. Spoon over the eggs and plantain.
