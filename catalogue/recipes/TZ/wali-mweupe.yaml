title: {fr: Riz blanc, en: Plain rice}
aliases: [wali mweupe, wali, umuceri, mpunga, arroz branco]
summary:
  fr: Le riz de tous les jours en Afrique de l’Est, séché à couvert avec un filet d’huile pour que les grains se détachent.
  en: East Africa’s everyday rice, dried off under a lid with a little oil so that the grains stay apart.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: rice}
ingredients:
  - 360 g rice
  - 700 ml water
  - 2 tsp vegetable_oil
  - 0.5 tsp salt
steps:
  - fr: Triez et rincez le riz pendant que l’eau chauffe avec l’huile et le sel.
    en: Pick over and rinse the rice while the water heats with the oil and salt.
  - fr: À l’ébullition, versez-le et cuisez 7 min sans couvercle, jusqu’à ce que des trous se creusent en surface.
    en: At the boil, tip it in and cook without a lid for 7 min, until holes open in the surface.
  - fr: Couvrez, baissez le feu au minimum et laissez sécher 12 min avant de le retourner à la spatule.
    en: Put the lid on, turn the heat right down and let it dry for 12 min before turning it with a paddle.
