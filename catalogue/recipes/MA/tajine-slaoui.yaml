title: {fr: Tajine de slaoui, en: Bottle gourd tagine}
aliases: [graa slaouia, slaoui mchermel]
summary:
  fr: La longue courge vert pâle de Salé, fondue avec tomate et ail pour un déjeuner d’été sans viande.
  en: The long pale gourd of Salé, melted with tomato and garlic for a meatless summer lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
art: {vessel: tagine, plating: pool, sauce: chunky orange, toppings: [courgette light_green, olive purple], finish: herbs}
ingredients:
  - 1.3 kg bottle_gourd
  - 3 tomato | râpées | grated
  - 2 onion | émincés | sliced
  - 4 clove garlic | haché | chopped
  - 0.5 bunch parsley | haché | chopped
  - 2 tsp paprika
  - 1 tsp ground_ginger
  - 4 tbsp olive_oil
  - 420 g round_bread
  - salt
steps:
  - fr: "Pelez la courge, retirez son cœur spongieux et coupez-la en cubes. Goûtez-en un soupçon cru : si elle est amère, jetez-la."
    en: Peel the bottle gourd, remove its spongy core and cube it. Taste a sliver raw; if it is bitter, throw the gourd away.
  - fr: Faites suer les oignons 6 min dans l’huile, puis ajoutez la courge, l’ail, le paprika, le gingembre et du sel.
    en: Sweat the onions in the oil for 6 min, then add the gourd, garlic, paprika, ginger and salt.
  - fr: Couvrez des tomates et laissez étuver 30 min sans eau, jusqu’à ce que les cubes soient translucides.
    en: Top with the tomatoes, cover and stew for 30 min with no water, until the cubes are translucent.
  - fr: Ajoutez le persil, asséchez 5 min à feu plus vif et servez tiède avec le pain.
    en: Add the parsley, dry off over a higher heat for 5 min and serve warm with the bread.
