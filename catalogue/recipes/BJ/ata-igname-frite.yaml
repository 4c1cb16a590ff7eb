title: {fr: Ata et igname frite, en: Ata with fried yam}
aliases: [ata]
summary:
  fr: Beignets de niébé et tranches d’igname sortis de la même bassine, avec un piment cru, en fin d’après-midi.
  en: Bean fritters and yam slices from the same pan, with raw chilli relish, in the late afternoon.
type: snack
servings: 6
minutes: 65
frequency: sometimes
keeps: 0
art: {vessel: basket, plating: pile, sauce: chunky red, toppings: [fritter gold, cassava cream]}
ingredients:
  - 200 g cowpea_flour
  - 240 ml water
  - 600 g yam
  - 2 tomato
  - 1 onion
  - 2 red_chilli optional
  - 700 ml peanut_oil for_frying
  - 1 tsp salt
steps:
  - fr: Mouillez la farine de niébé avec l’eau, laissez-la s’hydrater 15 min, ajoutez la moitié du sel et battez jusqu’à ce qu’elle soit aérée.
    en: Wet the bean flour with the water, let it hydrate for 15 min, add half the salt and beat until airy.
  - fr: Pendant ce temps, pelez l’igname, coupez-la en tranches fines, séchez-les et faites-les frire 12 min par fournée dans l’huile à 165 °C. Égouttez bien.
    en: Meanwhile, peel and thinly slice the yam, dry the slices and fry them in the oil at 165 °C for 12 min per batch. Drain well.
  - fr: Faites frire ensuite la pâte en petites boules, 6 min par fournée, jusqu’à ce qu’elles soient blondes et cuites au centre.
    en: Next fry the batter in small balls for 6 min per batch, until pale gold and cooked in the middle.
  - fr: Écrasez au mortier les tomates, l’oignon et les piments avec le reste du sel, pour y tremper le tout.
    en: Grind the tomatoes, onion and chillies with the remaining salt, to dip everything in.
