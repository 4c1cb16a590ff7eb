title: {fr: Uji wa mchele, en: Uji wa mchele}
summary:
  fr: Bouillie de riz au coco, sucrée et poivrée, pour le matin ou la rupture du jeûne.
  en: Rice and coconut gruel, sweet and peppery, for the morning or for breaking the fast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 45
frequency: sometimes
occasions: [iftar, suhoor]
keeps: 1
art: {vessel: clay, plating: pool, base: porridge white, finish: spice}
ingredients:
  - 160 g broken_rice
  - 1.1 l water
  - 4 cardamom | gousses | pods
  - 220 ml coconut_milk
  - 4 tbsp sugar
  - 0.5 tsp black_pepper
steps:
  - fr: Laissez le riz brisé éclater dans l’eau avec la cardamome, 30 min à petit feu.
    en: Let the broken rice burst in the water with the cardamom, 30 min over low heat.
  - fr: Fouettez pour défaire les grains, puis ajoutez le lait de coco et le sucre.
    en: Whisk to break up the grains, then add the coconut milk and sugar.
  - fr: Chauffez encore 6 min et ajoutez le poivre, qui doit picoter la gorge.
    en: Heat for 6 min more and add the black pepper, which should tickle the throat.
