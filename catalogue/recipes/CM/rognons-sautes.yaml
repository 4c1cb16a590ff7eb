title: {fr: Rognons sautés, en: Cafeteria fried kidneys}
aliases: [rognon sauté, pain rognon]
summary:
  fr: Dés de rognons à la tomate et au poivron, saucés avec du pain dès le matin au comptoir des cafétérias.
  en: Diced kidneys with tomato and green pepper, mopped up with bread from early morning at cafeteria counters.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 1
starch: {side: sn-pain, dish: {fr: Rognons sautés, en: Cafeteria fried kidneys}, alternatives: [cm-plantains-frits, ci-riz-blanc]}
art: {vessel: plate, plating: beside, base: baguette, sauce: chunky brown, toppings: [meat dark_brown, pepper green, onion]}
ingredients:
  - 600 g kidney | de bœuf | beef
  - 2 onion
  - 3 tomato
  - 1 green_pepper
  - 3 clove garlic
  - 2 tbsp vinegar
  - 0.5 tsp white_pepper
  - 2 tbsp vegetable_oil
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Ôtez le gras et les parties blanches des rognons, puis coupez-les en petits dés.
    en: Trim the fat and white core from the kidneys, then dice them small.
  - fr: Plongez-les 3 min dans de l’eau bouillante additionnée du vinaigre pour enlever leur odeur, puis rincez-les et épongez-les.
    en: Blanch them for 3 min in boiling water with the vinegar to remove their smell, then rinse and pat dry.
  - fr: Saisissez-les 4 min dans l’huile très chaude avec les oignons émincés.
    en: Sear them for 4 min in the very hot oil with the sliced onions.
  - fr: Ajoutez les tomates, le poivron et l’ail hachés, le poivre blanc et du sel. Cuisez 10 min, jusqu’à obtenir une sauce courte.
    en: Add the chopped tomatoes, green pepper and garlic, the white pepper and salt. Cook for 10 min, until little sauce is left.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true
