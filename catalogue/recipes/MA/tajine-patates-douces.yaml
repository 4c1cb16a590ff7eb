title: {fr: Tajine de patates douces, en: Sweet potato tagine}
aliases: [batata hloua bel zbib]
summary:
  fr: Patates douces, oignons et raisins secs à la cannelle, un plat d’hiver de la région de Larache.
  en: Sweet potatoes, onions and raisins with cinnamon, a winter dish from around Larache.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
art: {vessel: tagine, plating: pool, sauce: onion gold, toppings: [roots orange, raisin, cinnamon]}
ingredients:
  - 900 g sweet_potato | en grosses rondelles | thickly sliced
  - 3 onion | émincés | sliced
  - 50 g raisins
  - 1 tsp ground_ginger
  - 1 tsp cinnamon
  - 0.5 tsp turmeric
  - 0.5 tsp black_pepper
  - 3 tbsp olive_oil
  - 300 ml water
  - 250 g round_bread
  - salt
steps:
  - fr: Laissez les oignons s’affaisser 10 min dans l’huile avec le gingembre, le curcuma, le poivre et du sel.
    en: Let the onions slump in the oil for 10 min with the ginger, turmeric, pepper and salt.
  - fr: Rangez les patates douces dessus, logez les raisins secs dans les creux et versez l’eau.
    en: Arrange the sweet potatoes on top, lodge the raisins in the gaps and add the water.
  - fr: Couvrez 22 min à feu doux, puis poudrez de cannelle et laissez le jus devenir sirupeux 6 min à découvert.
    en: Cover for 22 min over low heat, then dust with the cinnamon and let the juices turn syrupy, uncovered, for 6 min.
  - fr: Servez sans remuer, pour garder les rondelles entières, avec le pain.
    en: Serve without stirring, to keep the slices whole, with the bread.
