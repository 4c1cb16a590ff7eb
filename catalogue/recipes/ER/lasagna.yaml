title: {fr: Lasagnes au berbéré, en: Berbere lasagne}
aliases: [lasagna, Eritrean lasagna]
summary:
  fr: Lasagnes fermes et pimentées, sans béchamel, qui voisinent avec le zigni à chaque réunion de famille.
  en: Firm, spicy lasagne without white sauce, set beside the zigni at every family gathering.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 140
festive: true
frequency: sometimes
occasions: [ceremony, christmas]
keeps: 3
freezes: true
art: {vessel: enamel, plating: pool, base: bake rust, toppings: [cheese yellow], finish: herbs}
ingredients:
  - 400 g wheat_flour
  - 4 egg
  - 3 onion | hachés | chopped
  - 2 tbsp olive_oil
  - 500 g minced_beef
  - 2 tbsp berbere
  - 4 clove garlic | pilé | crushed
  - 2 tin tinned_tomatoes
  - 200 g hard_cheese | râpé | grated
  - salt
steps:
  - fr: Pétrissez la farine et les œufs 10 min, avec quelques gouttes d’eau si besoin, et enveloppez la pâte.
    en: Knead the flour and eggs for 10 min, with a few drops of water if needed, and wrap the dough.
  - fr: Faites revenir les oignons dans l’huile d’olive 10 min, puis le bœuf haché, le berbéré et l’ail 8 min. Ajoutez les tomates en conserve, salez et laissez mijoter 30 min.
    en: Fry the onions in the olive oil for 10 min, then the minced beef, berbere and garlic for 8 min. Add the tinned tomatoes, season and simmer for 30 min.
  - fr: Abaissez la pâte en feuilles très fines et pochez-les 1 min à l’eau bouillante.
    en: Roll the dough into very thin sheets and blanch them in boiling water for 1 min.
  - fr: Alternez feuilles, sauce et fromage en couches minces dans un plat, en finissant par le fromage.
    en: Build thin layers of sheets, sauce and cheese in a dish, ending with cheese.
  - fr: Gratinez 35 min au four préchauffé à 190 °C et patientez 15 min pour couper des carrés nets.
    en: Bake in a preheated oven at 190 °C for 35 min and wait 15 min to cut clean squares.
