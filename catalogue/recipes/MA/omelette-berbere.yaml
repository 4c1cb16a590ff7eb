title: {fr: Omelette berbère, en: Berber omelette}
aliases: [tajine d’œufs, طاجين البيض]
summary:
  fr: Œufs battus qui gonflent sous le couvercle du tajine sur des oignons et des poivrons, le repas des gîtes du Sud.
  en: Beaten eggs puffed under the tagine lid over onions and peppers, the guesthouse meal of the south.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 0
goes_with: [ma-the-menthe, ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Omelette berbère, en: Berber omelette}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, base: omelette, toppings: [tomato, pepper green, olive black], finish: herbs}
ingredients:
  - 7 egg
  - 2 red_onion | hachés | chopped
  - 1 green_pepper | en petits dés | finely diced
  - 3 tomato | en dés | diced
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 1 tsp ras_el_hanout
  - 20 g black_olives optional
  - 2 tbsp olive_oil
  - 360 g round_bread for_starch
  - salt
steps:
  - fr: Faites fondre les oignons et le poivron 7 min dans l’huile, dans un tajine ou une sauteuse.
    en: Soften the onions and green pepper in the oil for 7 min in a tagine or sauté pan.
  - fr: Ajoutez les tomates, le ras el-hanout et du sel, et laissez compoter 8 min.
    en: Add the tomatoes, ras el hanout and salt, and stew for 8 min.
  - fr: Versez les œufs battus sans mélanger, couvrez et laissez-les gonfler 6 min à feu doux, jusqu’à ce que le centre soit pris.
    en: Pour on the beaten eggs without mixing, cover and let them puff for 6 min over low heat, until the centre is set.
  - fr: Parsemez de coriandre et d’olives. Servez avant qu’elle ne retombe.
    en: Scatter with the coriander and olives. Serve before it sinks.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
