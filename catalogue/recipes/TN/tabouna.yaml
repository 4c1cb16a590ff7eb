title: {fr: Khobz tabouna, en: Tabouna bread}
aliases: [pain tabouna, jerdga, خبز طابونة]
summary:
  fr: Pain de semoule à la nigelle, cuit contre la paroi d’un four d’argile et trempé le matin dans l’huile nouvelle.
  en: Semolina bread with nigella, baked on the wall of a clay oven and dipped in new oil in the morning.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 115
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: basket, plating: beside, base: loaf gold, sauce: clear gold, toppings: []}
ingredients:
  - 450 g fine_semolina
  - 2 tsp dried_yeast
  - 1 tsp nigella
  - 1 tsp fennel_seeds
  - 1.5 tsp salt
  - 320 ml water | tiède | warm
  - 4 tbsp olive_oil
steps:
  - fr: Mêlez semoule, levure, nigelle, graines de fenouil et sel. Faites absorber l’eau petit à petit en pétrissant 15 min, puis laissez lever 50 min.
    en: Mix the semolina, yeast, nigella, fennel seeds and salt. Work in the water bit by bit, kneading for 15 min, then leave to rise for 50 min.
  - fr: Formez des galettes larges comme la main ouverte. Laissez-les 25 min pendant qu’une pierre ou une plaque chauffe à 250 °C.
    en: Shape rounds as wide as an open hand. Leave them for 25 min while a stone or tray heats at 250 °C.
  - fr: Mouillez leur dessus, plaquez-les sur la pierre et cuisez 12 min, jusqu’à ce qu’elles soient tachetées de brun.
    en: Wet their tops, slap them on the stone and bake for 12 min, until mottled brown.
  - fr: Servez chaud, avec l’huile dans une soucoupe.
    en: Serve hot, with the oil in a saucer.
