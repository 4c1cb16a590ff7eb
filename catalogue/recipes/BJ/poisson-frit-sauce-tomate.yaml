title: {fr: Pâte et sauce tomate au poisson frit, en: Maize dough with fried fish in tomato sauce}
summary:
  fr: Du chinchard ou du maquereau frit, remis dans une sauce tomate fluide, le dîner ordinaire de Cotonou.
  en: Fried horse mackerel or mackerel returned to a runny tomato sauce, Cotonou’s ordinary dinner.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: bj-pate-de-mais, dish: {fr: Sauce tomate au poisson frit, en: Fried fish in tomato sauce}, alternatives: [ci-riz-blanc, bj-akassa-nature, ng-eba]}
art: {vessel: clay, plating: beside, base: ball white, sauce: smooth red, toppings: [fish_steak caramel, onion]}
ingredients:
  - 650 g mackerel | vidé, en tronçons | gutted and cut into lengths
  - 6 tomato
  - 2 onion
  - 2 clove garlic
  - 10 g ginger
  - 2 green_chilli optional
  - 4 tbsp vegetable_oil
  - 300 ml water | pour la sauce | for the sauce
  - 320 g maize_flour for_starch
  - 1.1 l water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Essuyez et salez le maquereau, dorez-le 10 min dans l’huile chaude en le retournant, puis posez-le sur une assiette.
    en: Wipe and salt the mackerel, brown it in the hot oil for 10 min, turning, then move it to a plate.
  - fr: Broyez les tomates avec les oignons, l’ail et le gingembre. Versez dans la même huile et laissez cuire 15 min à feu moyen.
    en: Grind the tomatoes with the onions, garlic and ginger. Pour into the same oil and cook for 15 min on medium heat.
  - fr: Pendant ce temps, faites épaissir la farine de maïs dans son eau en battant 18 min à la palette, puis moulez la pâte dans des bols.
    en: Meanwhile, thicken the maize flour in its water over the heat, beating with a paddle for 18 min, then mould the dough in bowls.
    for_starch: true
  - fr: Allongez la sauce avec son eau, salez, puis ajoutez le poisson et les piments entiers. Laissez frémir 8 min.
    en: Loosen the sauce with its water, season, then add the fish and whole chillies. Simmer for 8 min.
