title: {fr: Karantika, en: Karantika}
aliases: [garantita, calentica, karantita, كرنتيكة, قرنطيطة]
summary:
  fr: Flan oranais de pois chiche, glissé tout chaud dans du pain avec du cumin, le déjeuner des écoliers et des ouvriers.
  en: Oran’s baked chickpea custard, slipped hot into bread with cumin as lunch for pupils and workers.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 115
frequency: everyday
keeps: 1
art: {vessel: skillet, plating: pool, base: bake gold, toppings: [bread_slice], finish: spice}
ingredients:
  - 250 g chickpea_flour
  - 950 ml water
  - 4 tbsp vegetable_oil
  - 1 egg
  - 1.5 tsp salt
  - 2 tsp cumin
  - 1 tbsp harissa optional
  - 2 baguette
steps:
  - fr: Mixez la farine de pois chiche avec l’eau, l’huile et le sel. Laissez reposer 1 h cette pâte très liquide.
    en: Blend the chickpea flour with the water, oil and salt. Let this very thin batter stand for 1 h.
  - fr: Fouettez de nouveau, versez sur 3 cm dans un plat en métal et répartissez l’œuf battu à la surface.
    en: Whisk again, pour 3 cm deep into a metal dish and trickle the beaten egg over the surface.
  - fr: "Enfournez 40 min à 220 °C (four préchauffé) : le dessus se tache de brun et le cœur tremble encore. Attendez 10 min."
    en: Bake in a preheated oven at 220 °C for 40 min, until the top is blotched brown and the middle still wobbles. Wait 10 min.
  - fr: Fendez les baguettes, tartinez-les de harissa, remplissez-les à la spatule et poudrez de cumin.
    en: Split the baguettes, spread with harissa, fill them with a spatula and dust with cumin.
