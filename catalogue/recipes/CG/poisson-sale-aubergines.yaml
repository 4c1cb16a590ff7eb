title: {fr: Poisson salé aux aubergines, en: Salt fish with aubergines}
aliases: [makayabu aux aubergines]
summary:
  fr: Ragoût de poisson salé où les aubergines fondent en sauce, un déjeuner familial de Pointe-Noire.
  en: A salt fish stew in which the aubergines melt into sauce, a family lunch in Pointe-Noire.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-igname-nature, dish: {fr: Poisson salé aux aubergines, en: Salt fish with aubergines}, alternatives: [cd-chikwangue, cd-fufu-de-manioc, ci-riz-blanc]}
advance:
  hours: 18
  fr: Mettez la morue à dessaler au réfrigérateur, peau vers le haut, et changez l’eau matin et soir.
  en: Put the salt cod to soak in the fridge, skin up, and change the water morning and evening.
art: {vessel: enamel, plating: beside, base: tubers cream, sauce: chunky rust, toppings: [aubergine, fish_steak]}
ingredients:
  - 350 g salt_cod | sans arêtes | bones removed
  - 2 aubergine
  - 3 tomato
  - 1 onion | haché | chopped
  - 3 clove garlic
  - 1 green_chilli optional
  - 3 tbsp vegetable_oil
  - 300 ml water
  - 900 g yam for_starch
steps:
  - fr: Pelez les aubergines une bande sur deux, coupez-les en cubes et faites-les revenir 8 min dans l’huile avec l’oignon.
    en: Peel the aubergines in stripes, cube them and fry for 8 min in the oil with the onion.
  - fr: Ajoutez l’ail, les tomates et le piment hachés, puis l’eau.
    en: Add the chopped garlic, tomatoes and chilli, then the water.
  - fr: Enfoncez la morue en morceaux dans les légumes et laissez mijoter 25 min à couvert, jusqu’à ce qu’elle s’effeuille.
    en: Push the salt cod, in pieces, into the vegetables and simmer covered for 25 min, until it flakes.
  - fr: Pendant ce temps, cuisez à l’eau l’igname épluchée, 22 min, et servez le ragoût par-dessus.
    en: Meanwhile, boil the peeled yam for 22 min, and serve the stew over it.
    for_starch: true
