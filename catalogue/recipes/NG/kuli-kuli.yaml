title: {fr: Kuli-kuli, en: Kuli-kuli}
summary:
  fr: Croquants d’arachide déshuilée au gingembre, grignotés à toute heure depuis le pays nupe.
  en: Hard, gingery crunchies of pressed peanut, nibbled at all hours and born in Nupeland.
type: snack
servings: 8
minutes: 65
frequency: regional
keeps: 7
art: {vessel: calabash, plating: pile, toppings: [biscuit brown, peanut]}
ingredients:
  - 400 g roasted_peanuts | sans peau | skinned
  - 1 tsp ground_ginger
  - 0.5 tsp chilli_powder
  - 0.5 tsp salt
  - 60 ml water | chaude | hot
  - 400 ml peanut_oil for_frying
steps:
  - fr: Broyez les arachides grillées en pâte avec le gingembre, le piment et le sel.
    en: Grind the roasted peanuts to a paste with the ginger, chilli powder and salt.
  - fr: Pétrissez 10 min en ajoutant l’eau par gouttes, jusqu’à ce que le gras suinte. Tordez dans un linge pour en extraire le plus possible.
    en: Knead for 10 min, adding the water by drops, until the fat oozes. Wring in a cloth to get out as much as you can.
  - fr: Modelez le tourteau en petits palets minces, bien serrés.
    en: Shape what is left into small, thin, tightly packed discs.
  - fr: Faites-les brunir 4 min par fournée dans l’huile à 160 °C et attendez 20 min qu’ils durcissent.
    en: Brown them in the oil at 160 °C for 4 min per batch and wait 20 min for them to harden.
