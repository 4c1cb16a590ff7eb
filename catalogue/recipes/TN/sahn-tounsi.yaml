title: {fr: Sahn tounsi, en: Sahn tounsi}
aliases: [assiette tunisienne, plat tunisien, صحن تونسي]
summary:
  fr: Thon, œuf mollet, pomme de terre et crudités sur un fond de harissa, le déjeuner froid des comptoirs.
  en: Tuna, soft egg, potato and raw vegetables on a slick of harissa, the cold counter lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: everyday
keeps: 0
starch: {side: dz-baguette, dish: {fr: Sahn tounsi, en: Sahn tounsi}, alternatives: [ma-pain-rond]}
art: {vessel: plate, plating: beside, base: baguette, sauce: chunky red, toppings: [egg, potato, olive black, cucumber]}
ingredients:
  - 3 potato | en cubes | cubed
  - 4 egg
  - 1.5 tin tinned_tuna
  - 3 tomato | en dés | diced
  - 0.5 cucumber | en dés | diced
  - 0.5 onion | haché | chopped
  - 4 tsp harissa optional
  - 1 tbsp capers optional
  - 30 g black_olives optional
  - 2 tbsp olive_oil
  - 1 baguette for_starch
  - salt
steps:
  - fr: Cuisez les pommes de terre 12 min à l’eau salée et, dans la même casserole, les œufs 6 min.
    en: Cook the potatoes in salted water for 12 min and, in the same pan, the eggs for 6 min.
  - fr: Délayez la harissa d’un peu d’eau et étalez-la au fond des assiettes.
    en: Thin the harissa with a little water and spread it over the plates.
  - fr: Répartissez pommes de terre, tomates, concombre et oignon, puis le thon, l’œuf écalé, les câpres et les olives.
    en: Share out the potatoes, tomatoes, cucumber and onion, then the tuna, shelled egg, capers and olives.
  - fr: Arrosez d’huile ; chacun mélange son assiette.
    en: Pour on the oil; everyone mixes their own plate.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
