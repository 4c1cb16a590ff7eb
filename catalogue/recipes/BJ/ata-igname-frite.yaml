title: {fr: Ata et patate douce frite, en: Ata with fried sweet potato}
aliases: [ata]
summary:
  fr: Beignets de niébé et tranches de patate sortis de la même bassine, avec un piment cru, en fin d’après-midi.
  en: Bean fritters and sweet potato slices from the same pan, with raw chilli relish, in the late afternoon.
type: snack
servings: 6
minutes: 50
art: {vessel: basket, plating: pile, sauce: chunky red, toppings: [fritter gold, roots cream]}
ingredients:
  - 200 g cowpea_flour
  - 240 ml water
  - 600 g sweet_potato
  - 2 tomato
  - 1 onion
  - 2 red_chilli
  - 700 ml peanut_oil for_frying
  - salt
steps:
  - fr: Mouillez la farine de niébé avec l’eau, laissez-la s’hydrater 15 min, salez et battez jusqu’à ce qu’elle soit aérée.
    en: Wet the bean flour with the water, let it hydrate for 15 min, season and beat until airy.
  - fr: Pendant ce temps, pelez et tranchez les patates douces et faites-les frire 10 min dans l’huile à 165 °C.
    en: Meanwhile, peel and slice the sweet potatoes and fry them in the oil at 165 °C for 10 min.
  - fr: Faites frire ensuite la pâte en petites boules, 6 min, jusqu’à ce qu’elles soient blondes et cuites au centre.
    en: Next fry the batter in small balls for 6 min, until pale gold and cooked in the middle.
  - fr: Écrasez à la meule les tomates, l’oignon et les piments avec du sel, pour y tremper le tout.
    en: Grind the tomatoes, onion and chillies with salt, to dip everything in.
