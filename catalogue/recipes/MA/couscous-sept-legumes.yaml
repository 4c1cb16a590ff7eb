title: {fr: Couscous aux sept légumes, en: Seven-vegetable couscous}
aliases: [couscous bidaoui, seksou, couscous du vendredi, كسكس, كسكسو, كسكس بسبع خضار]
summary:
  fr: Le couscous du vendredi midi, cuit trois fois à la vapeur et couronné de viande, de légumes et de pois chiches.
  en: The Friday lunch couscous, steamed three times and crowned with meat, vegetables and chickpeas.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 170
festive: true
frequency: everyday
occasions: [friday]
keeps: 3
freezes: true
goes_with: [ma-lben]
advance:
  hours: 12
  fr: La veille au soir, couvrez les pois chiches de trois fois leur volume d’eau et laissez-les tremper.
  en: The evening before, cover the chickpeas with three times their volume of water and leave them to soak.
art: {vessel: clay, plating: crown, base: couscous gold, toppings: [meat, carrot, courgette, pumpkin]}
ingredients:
  - 600 g couscous
  - 900 g beef_on_bone | en gros morceaux | in large pieces
  - 150 g chickpeas
  - 2 onion | émincés | sliced
  - 2 tomato | râpées | grated
  - 4 carrot | fendues en deux | halved lengthways
  - 3 turnip | en quartiers | quartered
  - 400 g cabbage | en quartiers | in wedges
  - 2 courgette | en tronçons | in lengths
  - 500 g pumpkin | en gros morceaux | in large pieces
  - 1 bunch fresh_coriander | ficelée | tied
  - 3 tbsp olive_oil
  - 2 tsp ground_ginger
  - 1 tsp turmeric
  - 1 tsp black_pepper
  - 1 tbsp smen
  - 2.5 l water
  - salt
steps:
  - fr: Dans le bas du couscoussier, faites revenir 10 min le bœuf avec les deux tiers de l’huile, les oignons, les tomates, le gingembre, le curcuma, le poivre et du sel.
    en: In the base of a couscous steamer, fry the beef for 10 min with two thirds of the oil, the onions, tomatoes, ginger, turmeric, pepper and salt.
  - fr: Ajoutez l’eau, les pois chiches égouttés et la coriandre. Faites bouillir fort 10 min, puis laissez frémir 45 min à couvert. Humectez le couscous et frottez-le avec le reste d’huile.
    en: Add the water, drained chickpeas and coriander. Boil hard for 10 min, then simmer, covered, for 45 min. Dampen the couscous and rub it with the remaining oil.
  - fr: Plongez carottes, navets et chou dans le bouillon. Posez le couscous au-dessus, sans couvercle, et comptez 20 min dès que la vapeur le traverse.
    en: Lower the carrots, turnips and cabbage into the broth. Set the couscous above, uncovered, and allow 20 min once steam rises through it.
  - fr: Renversez la graine dans un grand plat, aspergez-la largement d’eau salée, égrenez-la et remettez-la 15 min à la vapeur.
    en: Tip the grains into a wide dish, sprinkle generously with salted water, separate them and steam for another 15 min.
  - fr: Ajoutez courgettes et potiron au bouillon. Arrosez et égrenez encore la graine, puis donnez-lui une dernière vapeur de 20 min.
    en: Add the courgettes and pumpkin to the broth. Moisten and separate the grains again, then steam them a last time for 20 min.
  - fr: Travaillez le couscous avec le smen, dressez-le en dôme, posez la viande au centre, les légumes en rayons et les pois chiches au sommet. Jetez le bouquet de coriandre et mouillez de bouillon.
    en: Work the smen into the couscous, heap it up, put the meat in the middle, the vegetables like spokes and the chickpeas on top. Discard the bunch of coriander and ladle broth over the dish.
