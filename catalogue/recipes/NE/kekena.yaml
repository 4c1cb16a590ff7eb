title: {fr: Kékéna, en: Kekena}
aliases: [kikena, kossaï, beignets de niébé]
summary:
  fr: Les beignets de niébé des coins de rue, achetés brûlants à l’aube et vers quatre heures.
  en: Street-corner bean fritters, bought scalding hot at dawn and in mid-afternoon.
type: snack
meals: [breakfast]
servings: 4
minutes: 45
frequency: everyday
occasions: [iftar]
keeps: 0
same_as: bf-samsa
art: {vessel: enamel, plating: pile, toppings: [fritter gold], finish: spice}
ingredients:
  - 240 g cowpea_flour
  - 290 ml water | tiède | warm
  - 1 onion
  - 0.5 red_pepper
  - 0.75 tsp salt
  - 500 ml peanut_oil for_frying
  - 2 tsp suya_spice optional | yaji | yaji
steps:
  - fr: Versez l’eau sur la farine de niébé, mélangez et laissez épaissir 10 min. Pilez l’oignon et le poivron.
    en: Pour the water onto the bean flour, mix and leave to thicken for 10 min. Pound the onion and red pepper.
  - fr: Battez la pâte 5 min à la main pour y faire entrer de l’air, puis ajoutez les légumes pilés et le sel.
    en: Beat the batter by hand for 5 min to get air into it, then add the pounded vegetables and salt.
  - fr: Faites frire par cuillerées dans l’huile à 170 °C, 5 min par fournée, en retournant une fois, jusqu’à ce que le centre soit sec. Servez avec les épices à suya.
    en: Fry by the spoonful in the oil at 170 °C for 5 min per batch, turning once, until dry in the centre. Serve with the suya spice.
