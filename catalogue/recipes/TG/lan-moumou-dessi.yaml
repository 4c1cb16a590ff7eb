title: {fr: Lan moumou dessi, en: Lan moumou dessi}
aliases: [sauce poisson frais]
summary:
  fr: Poisson frais poché dans une tomate légère à l’anis et au gingembre, un dîner des villages de la côte.
  en: Fresh fish poached in a light tomato sauce with aniseed and ginger, a dinner in coastal villages.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 2
freezes: true
starch: {side: tg-akoume-nature, dish: {fr: Lan moumou dessi, en: Lan moumou dessi}, alternatives: [bj-akassa-nature, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: ball white, sauce: clear red, toppings: [fish_steak, onion, chilli green]}
ingredients:
  - 900 g red_snapper | en darnes | in steaks
  - 5 tomato
  - 2 onion
  - 15 g ginger
  - 0.5 tsp aniseed
  - 4 green_chilli optional
  - 1 tbsp vegetable_oil
  - 320 g maize_flour for_starch
  - 300 ml water | pour la sauce | for the sauce
  - 1.2 l water for_starch | pour l’accompagnement | for the side
  - salt
steps:
  - fr: Mixez les tomates, le gingembre, l’anis et la moitié des oignons avec l’eau de la sauce. Faites bouillir 10 min avec l’huile et du sel.
    en: Blend the tomatoes, ginger, aniseed and half the onions with the water for the sauce. Boil for 10 min with the oil and salt.
  - fr: Ajoutez le vivaneau, les piments entiers et les autres oignons en anneaux ; laissez frémir 15 min.
    en: Add the snapper, whole chillies and the other onions in rings; simmer for 15 min.
  - fr: Pendant ce temps, faites prendre la farine de maïs dans son eau, en tournant 15 min sur feu moyen.
    en: Meanwhile, thicken the maize flour in its water, stirring over medium heat for 15 min.
    for_starch: true
  - fr: Dressez une boule de pâte par assiette creuse, avec une darne et beaucoup de jus.
    en: Put a ball of the paste in each deep plate, with a piece of fish and plenty of liquid.
    for_starch: true
