title: {fr: Lan moumou dessi, en: Lan moumou dessi}
aliases: [sauce poisson frais]
summary:
  fr: Poisson frais poché dans une tomate légère à l’anis et au gingembre, un dîner des villages de la côte.
  en: Fresh fish poached in a light tomato sauce with aniseed and ginger, a dinner in coastal villages.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
art: {vessel: clay, plating: beside, base: ball white, sauce: clear red, toppings: [fish_steak, onion, chilli green]}
ingredients:
  - 900 g red_snapper | en darnes | in steaks
  - 5 tomato
  - 2 onion
  - 15 g ginger
  - 0.5 tsp aniseed
  - 4 green_chilli
  - 1 tbsp vegetable_oil
  - 320 g maize_flour
  - 1.5 l water
  - salt
steps:
  - fr: Mixez les tomates, le gingembre, l’anis et la moitié des oignons avec un cinquième de l’eau. Faites bouillir 10 min avec l’huile et du sel.
    en: Blend the tomatoes, ginger, aniseed and half the onions with a fifth of the water. Boil for 10 min with the oil and salt.
  - fr: Ajoutez le vivaneau, les piments entiers et les autres oignons en anneaux ; laissez frémir 15 min.
    en: Add the snapper, whole chillies and the other onions in rings; simmer for 15 min.
  - fr: Pendant ce temps, faites prendre la farine de maïs dans le reste de l’eau, en tournant 15 min sur feu moyen.
    en: Meanwhile, thicken the maize flour in the rest of the water, stirring over medium heat for 15 min.
  - fr: Dressez une boule de pâte par assiette creuse, avec une darne et beaucoup de jus.
    en: Put a ball of the paste in each deep plate, with a piece of fish and plenty of liquid.
