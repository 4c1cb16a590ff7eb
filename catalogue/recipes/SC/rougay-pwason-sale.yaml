title: {fr: Rougay pwason sale, en: Salt fish rougay}
aliases: [rougail de poisson salé]
summary:
  fr: Poisson salé rissolé dans la tomate et le gingembre, le repas de la mousson quand les barques restent à terre.
  en: Salt fish fried with tomato and ginger, the monsoon meal when the boats stay ashore.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
art: {vessel: calabash, plating: beside, base: rice, sauce: minced red, toppings: [chilli green], finish: herbs}
ingredients:
  - 260 g salt_cod
  - 4 tomato | hachées | chopped
  - 2 onion | émincés | sliced
  - 20 g ginger | pilé | pounded
  - 3 clove garlic | pilé | pounded
  - 2 green_chilli | fendus | split
  - 3 sprig thyme
  - 3 tbsp vegetable_oil
  - 300 g rice
steps:
  - fr: Faites bouillir la morue 10 min, changez l’eau et recommencez 10 min. Émiettez-la et pressez-la.
    en: Boil the salt cod for 10 min, change the water and repeat for 10 min. Shred it and squeeze dry.
  - fr: Rissolez-la 6 min dans l’huile, jusqu’à ce que les bords croustillent.
    en: Fry it in the oil for 6 min, until the edges crisp.
  - fr: Ajoutez oignons, gingembre, ail, piments et thym pour 5 min, puis les tomates pour 15 min, jusqu’à une sauce presque sèche.
    en: Add the onions, ginger, garlic, chillies and thyme for 5 min, then the tomatoes for 15 min, to an almost dry sauce.
  - fr: Pendant ce temps, cuisez le riz 14 min dans de l’eau pure, le rougay suffisant à le relever.
    en: Meanwhile, boil the rice for 14 min in plain water, as the rougay gives it flavour enough.
