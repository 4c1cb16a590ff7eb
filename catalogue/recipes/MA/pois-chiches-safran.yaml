title: {fr: Pois chiches au safran, en: Saffron chickpeas}
aliases: [kdra de pois chiches, قدرة بالحمص]
summary:
  fr: Pois chiches et oignons dans un bouillon au beurre et au safran, une version sans viande de la kdra pour les soirs d’hiver.
  en: Chickpeas and onions in a butter and saffron broth, a meatless version of kdra for winter evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Pois chiches au safran, en: Saffron chickpeas}, alternatives: [dz-baguette]}
art: {vessel: bowl, plating: pool, sauce: onion yellow, toppings: [chickpeas], finish: herbs}
ingredients:
  - 2 tin tinned_chickpeas
  - 3 onion | émincés fin | thinly sliced
  - 0.5 bunch parsley | haché | chopped
  - 1 pinch saffron
  - 0.5 tsp turmeric
  - 1 tsp black_pepper
  - 30 g butter
  - 400 ml water
  - 320 g round_bread for_starch
  - salt
steps:
  - fr: Étuvez les oignons 10 min dans le beurre avec le safran, le curcuma, le poivre et du sel.
    en: Stew the onions in the butter for 10 min with the saffron, turmeric, pepper and salt.
  - fr: Pendant ce temps, frottez les pois chiches dans une bassine d’eau pour détacher leurs peaux.
    en: Meanwhile, rub the chickpeas in a basin of water to slip off their skins.
  - fr: Ajoutez-les aux oignons avec l’eau et le persil et laissez bouillonner 14 min, jusqu’à ce que le jus soit légèrement lié.
    en: Add them to the onions with the water and parsley and bubble for 14 min, until the liquid thickens slightly.
  - fr: Servez à la louche sur des morceaux de pain.
    en: Ladle over pieces of the bread.
    for_starch: true
