title: {fr: Riz blanc égyptien, en: Egyptian white rice}
aliases: [roz abyad, roz mefalfel, رز أبيض, أرز مفلفل]
summary:
  fr: Le riz rond du Delta, nacré dans un peu d’huile pour que ses grains se détachent sous la molokhia.
  en: The short-grain rice of the Delta, turned in a little oil so that its grains stay separate under molokhia.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: clay, plating: pool, base: rice}
ingredients:
  - 320 g short_grain_rice | lavé et égoutté | washed and drained
  - 1 tbsp vegetable_oil
  - 520 ml water | bouillante | boiling
  - 1 tsp salt
steps:
  - fr: Tournez le riz 2 min dans l’huile chaude, jusqu’à ce que les grains deviennent d’un blanc mat.
    en: Stir the rice in the hot oil for 2 min, until the grains go chalky white.
  - fr: Mouillez avec l’eau, salez et laissez bouillir jusqu’à ce que de petits cratères se creusent en surface.
    en: Add the water and salt, and let it boil until little craters open on the surface.
  - fr: Fermez la casserole, baissez le feu au minimum et laissez gonfler 15 min sans remuer.
    en: Close the pan, turn the heat right down and leave to swell for 15 min without stirring.
