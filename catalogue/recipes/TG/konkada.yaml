title: {fr: Konkada, en: Konkada}
aliases: [concada]
summary:
  fr: Arachides sablées dans le sucre et agglutinées en petits pavés, vendues à la sortie des classes.
  en: Peanuts sanded in sugar and clustered into little blocks, sold as classes end.
type: dessert
servings: 10
minutes: 45
frequency: sometimes
keeps: 7
art: {vessel: leaf, plating: pile, toppings: [biscuit brown, peanut]}
ingredients:
  - 280 g raw_peanuts
  - 170 g sugar
  - 100 ml water
  - 0.5 tsp ground_ginger
steps:
  - fr: Faites bouillir les arachides crues avec le sucre, l’eau et le gingembre 12 min, jusqu’à ce que le sirop tourne en sable blanc.
    en: Boil the raw peanuts with the sugar, water and ginger for 12 min, until the syrup turns to white sand.
  - fr: "Continuez à remuer 10 min à feu doux : le sucre refond et les graines grillent."
    en: "Keep stirring on low for 10 min: the sugar melts again and the kernels roast."
  - fr: Formez des pavés entre deux cuillères sur une planche mouillée et laissez durcir 15 min.
    en: Shape blocks between two spoons on a wet board and leave to harden for 15 min.
