title: {fr: Aâdes, en: Aades}
aliases: [chorba adas, lentilles à l’algérienne, عدس]
summary:
  fr: Lentilles en soupe épaisse avec carottes, pommes de terre et vermicelles, le plat d’hiver des cantines et des maisons.
  en: Thick lentil soup with carrots, potatoes and vermicelli, the winter dish of canteens and homes.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 3
art: {vessel: enamel, plating: pool, sauce: beans brown, toppings: [carrot, potato]}
ingredients:
  - 300 g lentils
  - 1 onion | haché | chopped
  - 3 clove garlic | hachées | chopped
  - 2 carrot | en rondelles | sliced
  - 2 potato | en cubes | cubed
  - 1 celery | branche émincée | stick, sliced
  - 1 tbsp tomato_paste
  - 1.5 tsp ras_el_hanout
  - 30 g vermicelli
  - 3 tbsp olive_oil
  - 1.6 l water
  - salt
steps:
  - fr: Faites revenir l’oignon, l’ail, le céleri et les carottes 6 min dans l’huile, puis ajoutez le concentré de tomate et le ras el-hanout.
    en: Soften the onion, garlic, celery and carrots in the oil for 6 min, then add the tomato purée and ras el hanout.
  - fr: Versez les lentilles rincées et l’eau ; cuisez 20 min à couvert.
    en: Tip in the rinsed lentils and the water; cook with the lid on for 20 min.
  - fr: Salez, ajoutez les pommes de terre et continuez 18 min, jusqu’à ce que tout s’écrase sous le doigt.
    en: Season, add the potatoes and continue for 18 min, until everything crushes under a finger.
  - fr: Brisez les vermicelles dans la marmite et laissez-les gonfler 4 min.
    en: Break the vermicelli into the pot and let it swell for 4 min.
