title: {fr: Moulah rob, en: Mullah roub}
aliases: [mulah rob, ملاح روب]
summary:
  fr: Sauce blanche de lait caillé et d’arachide sur une pâte de mil, le repas de fin de matinée des éleveurs du Kordofan.
  en: A white soured-milk and peanut sauce over millet porridge, the late-morning meal of Kordofan herders.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
occasions: [iftar]
keeps: 2
starch: {side: sd-asida-dukhun, dish: {fr: Moulah rob, en: Mullah roub}, alternatives: [sd-asida, sd-kisra]}
art: {vessel: calabash, plating: beside, base: ball khaki, sauce: creamy cream, toppings: [], finish: spice}
ingredients:
  - 300 g millet_flour for_starch
  - 1 l water for_starch
  - 600 ml soured_milk
  - 2 tbsp peanut_paste
  - 1 onion | haché fin | finely chopped
  - 1 tbsp vegetable_oil
  - 1 tbsp dried_okra | en poudre | powdered
  - 0.5 tsp black_pepper
  - salt
steps:
  - fr: Attendrissez l’oignon 5 min dans l’huile. Ajoutez le lait caillé battu avec la pâte d’arachide, remuez sans arrêt jusqu’au frémissement, puis laissez sur feu très doux.
    en: Soften the onion in the oil for 5 min. Add the soured milk beaten with the peanut butter, stir without stopping until it simmers, then leave on very low heat.
  - fr: Pendant ce temps, versez la farine de mil en pluie dans l’eau bouillante, en tournant fort, puis laissez cuire à couvert 18 min à feu doux en remuant parfois.
    en: Meanwhile, sprinkle the millet flour into the boiling water, stirring hard, then cook, covered, for 18 min on low heat, stirring occasionally.
    for_starch: true
  - fr: Saupoudrez la sauce de gombo séché, de poivre et de sel et fouettez 4 min.
    en: Sprinkle the dried okra, pepper and salt into the sauce and whisk for 4 min.
  - fr: Arrondissez la pâte de mil dans une écuelle et nappez-la.
    en: Round the millet in a bowl and coat it with the sauce.
    for_starch: true
