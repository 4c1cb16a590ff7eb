title: {fr: Chaï du Nord, en: Northern chai}
aliases: [tchaï, chaï haoussa]
summary:
  fr: Thé noir au gingembre et au girofle, versé à la bouilloire par les vendeurs du quartier de la Briqueterie.
  en: Black tea with ginger and cloves, poured from the kettle by sellers in Yaoundé’s Briqueterie quarter.
type: drink
servings: 4
minutes: 20
frequency: regional
occasions: [iftar, suhoor]
keeps: 0
art: {vessel: cup, plating: pool, sauce: clear caramel, toppings: [lime]}
ingredients:
  - 3 tsp black_tea
  - 30 g ginger
  - 6 cloves
  - 4 tbsp sugar
  - 1 lime
  - 900 ml water
steps:
  - fr: Écrasez le gingembre et les clous de girofle et faites-les bouillir 10 min dans l’eau.
    en: Bruise the ginger and cloves and boil them in the water for 10 min.
  - fr: Ajoutez le thé noir et le sucre, et laissez frémir 3 min.
    en: Add the tea and sugar and simmer for 3 min.
  - fr: Filtrez de haut dans les verres et pressez un quartier de citron vert dans chacun.
    en: Strain from a height into glasses and squeeze a wedge of lime into each.
