title: {fr: Sauce blokoto, en: Blokoto}
aliases: [sauce pied de bœuf]
summary:
  fr: Pied de bœuf fondu dans une sauce tomate collante, que les maquis servent tard le samedi.
  en: Cow foot melted into a sticky tomato sauce, served late on Saturdays in open-air eateries.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 200
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Sauce blokoto, en: Blokoto}, alternatives: [bj-akassa-nature, ng-eba]}
art: {vessel: bowl, plating: beside, base: rice, sauce: smooth rust, toppings: [meat tan, chilli green]}
ingredients:
  - 1 kg cow_foot | en tronçons | in sections
  - 5 tomato
  - 2 onion
  - 4 clove garlic
  - 20 g ginger
  - 2 bay_leaf
  - 0.5 tsp aniseed
  - 2 green_chilli optional
  - 2 tbsp vegetable_oil
  - 320 g rice for_starch
  - salt
steps:
  - fr: Grattez le pied de bœuf, blanchissez-le 10 min et rincez-le. Recouvrez-le d’eau et cuisez 2 h 20 avec le laurier et la moitié de l’ail.
    en: Scrape the cow foot, blanch it for 10 min and rinse. Cover with fresh water and cook for 2 h 20 with the bay leaves and half the garlic.
  - fr: Broyez les tomates, les oignons, le gingembre, l’anis et le reste de l’ail et faites-les revenir 10 min dans l’huile.
    en: Grind the tomatoes, onions, ginger, aniseed and remaining garlic and fry them in the oil for 10 min.
  - fr: Ajoutez la viande, du bouillon à hauteur et les piments. Salez et laissez réduire 25 min, jusqu’à ce que la sauce colle aux lèvres.
    en: Add the meat, broth to cover and the chillies. Season and reduce for 25 min, until the sauce sticks to the lips.
  - fr: Pendant ce temps, préparez le riz blanc, 16 min à couvert et à feu doux dans une fois et demie son volume d’eau salée. Servez-le sous la sauce.
    en: Meanwhile, make the white rice, 16 min under a lid over low heat in one and a half times its volume of salted water. Serve it under the sauce.
    for_starch: true
