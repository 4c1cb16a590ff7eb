title: {fr: Soya pieces au poivron, en: Soya pieces with green pepper}
aliases: [soya chunks, soya]
summary:
  fr: Bouchées de soja bouillies, rissolées et saucées, le dîner des étudiants et des fins de mois à Lusaka.
  en: Soya chunks boiled, browned and sauced, the dinner of students and lean weeks in Lusaka.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 3
freezes: true
goes_with: [zm-kalembula]
same_as: mw-soya-pieces
starch: {side: zm-nshima, dish: {fr: Soya pieces au poivron, en: Soya pieces with green pepper}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: ball, sauce: smooth red, toppings: [meat tan, pepper]}
ingredients:
  - 180 g soya_chunks
  - 3 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 1 green_pepper | en lanières | in strips
  - 2 tsp paprika
  - 4 tomato | râpées | grated
  - 150 ml water
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Faites bouillir les protéines de soja 5 min à l’eau salée, rafraîchissez-les et essorez-les dans une passoire.
    en: Boil the soya chunks in salted water for 5 min, rinse them cold and press dry in a colander.
  - fr: Faites-les rissoler 7 min dans l’huile, jusqu’à ce qu’elles aient des bords bruns, puis ajoutez l’oignon, le poivron et le paprika.
    en: Fry them in the oil for 7 min, until brown at the edges, then add the onion, green pepper and paprika.
  - fr: Versez les tomates et l’eau, couvrez et laissez mijoter 14 min. Rectifiez le sel.
    en: Pour in the tomatoes and water, cover and simmer for 14 min. Adjust the salt.
  - fr: Pendant ce temps, fouettez un tiers de la farine de maïs dans l’eau tiède, faites bouillir 10 min et battez le nshima 6 min avec le reste.
    en: Meanwhile, whisk a third of the maize flour into the warm water, boil for 10 min and beat the nshima with the rest for 6 min.
    for_starch: true
