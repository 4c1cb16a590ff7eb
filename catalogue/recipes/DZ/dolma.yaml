title: {fr: Dolma de courgettes, en: Courgette dolma}
aliases: [dolma qaraa, dolma algéroise, دولمة قرعة]
summary:
  fr: Courgettes farcies de viande, mijotées en sauce blanche aux pois chiches, un héritage ottoman des tables d’Alger.
  en: Meat-stuffed courgettes simmered in a white broth with chickpeas, an Ottoman legacy on Algiers tables.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
occasions: [iftar]
keeps: 2
freezes: true
goes_with: [dz-bourek]
starch: {side: ma-pain-rond, dish: {fr: Dolma de courgettes, en: Courgette dolma}, alternatives: [dz-baguette]}
art: {vessel: enamel, plating: pool, sauce: clear gold, toppings: [stuffed_vegetable light_green, meatball, chickpeas], finish: herbs}
ingredients:
  - 5 courgette
  - 300 g minced_beef
  - 30 g rice
  - 2 onion | râpés | grated
  - 1 egg
  - 0.5 bunch parsley | haché | chopped
  - 0.5 tin tinned_chickpeas | égouttés | drained
  - 2 tsp smen
  - 1 tsp cinnamon
  - 600 ml water
  - 0.5 lemon
  - 300 g round_bread for_starch
  - 0.5 tsp salt | pour la farce | for the filling
  - 0.5 tsp salt | pour la sauce | for the sauce
steps:
  - fr: Coupez les courgettes en gros tronçons et creusez-les en gardant un fond.
    en: Cut the courgettes into thick lengths and hollow them, leaving a base.
  - fr: Mêlez le bœuf haché, le riz rincé, l’œuf, le persil, un quart des oignons, la moitié de la cannelle et du sel. Farcissez sans tasser et roulez le surplus en boulettes.
    en: Mix the minced beef, rinsed rice, egg, parsley, a quarter of the onions, half the cinnamon and salt. Stuff loosely and roll any surplus into balls.
  - fr: Faites suer le reste des oignons 5 min dans le smen avec le reste de cannelle, salez, versez l’eau et portez à ébullition.
    en: Sweat the remaining onions in the smen for 5 min with the rest of the cinnamon, season, add the water and bring to the boil.
  - fr: Rangez-y farcis, boulettes et pois chiches. Couvrez et laissez frémir 40 min, jusqu’à ce que le riz soit tendre.
    en: Arrange the stuffed pieces, meatballs and chickpeas in the pot. Cover and simmer for 40 min, until the rice is soft.
  - fr: Pressez le citron sur le plat au moment de servir.
    en: Squeeze the lemon over the dish just before serving.
  - fr: Saucez avec le pain.
    en: Mop up with the bread.
    for_starch: true
