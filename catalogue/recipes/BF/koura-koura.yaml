title: {fr: Koura-koura, en: Koura-koura}
aliases: [kourakoura]
summary:
  fr: Anneaux très croquants de pâte d’arachide déshuilée, à grignoter ou à piler sur les grillades.
  en: Very crunchy rings of de-oiled peanut paste, to nibble or to pound over grilled food.
type: snack
servings: 8
minutes: 65
frequency: sometimes
keeps: 7
art: {vessel: basket, plating: pile, toppings: [ring brown, peanut]}
ingredients:
  - 400 g peanut_paste | pure, sans additif | pure, with no additives
  - 90 ml water | chaude | hot
  - 0.5 tsp salt
  - 400 ml peanut_oil for_frying
steps:
  - fr: Pétrissez la pâte d’arachide et le sel 12 min, en ajoutant l’eau goutte à goutte, jusqu’à ce qu’elle durcisse et rende son gras.
    en: Knead the peanut paste and salt for 12 min, adding the water drop by drop, until it stiffens and gives up its fat.
  - fr: Essorez-la très fort dans un linge, jusqu’à ce qu’elle se modèle sans coller.
    en: Wring it hard in a cloth, until it can be moulded without sticking.
  - fr: Roulez de fins boudins et fermez-les en anneaux.
    en: Roll thin ropes and close them into rings.
  - fr: Faites-les frire dans l’huile d’arachide à 160 °C, 5 min par fournée, sans les toucher, et laissez-les refroidir complètement.
    en: Fry in the peanut oil at 160 °C for 5 min per batch, undisturbed, and let them go completely cold.
