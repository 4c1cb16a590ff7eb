title: {fr: Tajine de lapin aux raisins secs, en: Rabbit tagine with raisins}
aliases: [qniya bel zbib, طاجين القنية بالزبيب]
summary:
  fr: Lapin au ras el-hanout sous une fondue d’oignons et de raisins, un plat de campagne pour l’hiver.
  en: Rabbit with ras el hanout under melted onions and raisins, a country dish for winter.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: rare
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Tajine de lapin aux raisins secs, en: Rabbit tagine with raisins}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: onion caramel, toppings: [drumstick tan, raisin]}
ingredients:
  - 1.1 kg rabbit | découpé | jointed
  - 5 onion | émincés | sliced
  - 100 g raisins
  - 3 clove garlic | écrasé | crushed
  - 2 tsp ras_el_hanout
  - 1 cinnamon_stick
  - 1 tsp smen
  - 3 tbsp olive_oil
  - 300 ml water
  - 350 g round_bread for_starch
  - salt
steps:
  - fr: Frottez le lapin d’ail, de ras el-hanout, de smen et de sel, puis dorez-le 10 min dans l’huile.
    en: Rub the rabbit with the garlic, ras el hanout, smen and salt, then brown it in the oil for 10 min.
  - fr: Ajoutez une poignée d’oignons, la cannelle et l’eau. Couvrez et laissez frémir 40 min.
    en: Add a handful of the onions, the cinnamon and the water. Cover and simmer for 40 min.
  - fr: Recouvrez des autres oignons et des raisins secs et cuisez encore 30 min à couvert, jusqu’à ce que la cuisse se détache.
    en: Cover with the other onions and the raisins and cook, covered, for another 30 min, until the leg meat pulls away.
  - fr: Laissez blondir la sauce 10 min à découvert.
    en: Let the sauce turn golden, uncovered, for 10 min.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
