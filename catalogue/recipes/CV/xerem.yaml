title: {fr: Xerém au thon et au coco, en: Xerém with tuna and coconut}
aliases: [xerém, xerem de festa]
summary:
  fr: Maïs pilé cuit au lait de coco et garni de thon, un plat des repas de fête.
  en: Pounded maize cooked in coconut milk and topped with tuna, a dish for festive meals.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
occasions: [ceremony]
keeps: 1
art: {vessel: clay, plating: crown, base: mash yellow, toppings: [fish_steak, tomato, onion caramel]}
ingredients:
  - 300 g maize_grits
  - 2 onion | hachés | chopped
  - 25 g butter
  - 2 bay_leaf
  - 900 ml water
  - 250 ml coconut_milk
  - 350 g fresh_tuna | en cubes | cubed
  - 2 tomato | en dés | diced
  - salt
steps:
  - fr: Lavez la semoule de maïs et écartez le son qui flotte. Faites suer la moitié des oignons 5 min dans la moitié du beurre, avec le laurier.
    en: Wash the maize grits and skim off the floating bran. Sweat half the onions in half the butter with the bay leaves for 5 min.
  - fr: Ajoutez l’eau, du sel et le maïs et cuisez 25 min à feu doux en remuant. Versez le lait de coco et poursuivez 12 min.
    en: Add the water, salt and maize and cook on low heat for 25 min, stirring. Pour in the coconut milk and go on for 12 min.
  - fr: Pendant ce temps, faites revenir les autres oignons et les tomates 6 min dans le reste du beurre, puis ajoutez le thon, salez et faites-le sauter 4 min.
    en: Meanwhile, fry the other onions and the tomatoes in the remaining butter for 6 min, then add the tuna, season and toss for 4 min.
  - fr: Servez le xerém moelleux, le thon par-dessus.
    en: Serve the xerém soft, with the tuna on top.
