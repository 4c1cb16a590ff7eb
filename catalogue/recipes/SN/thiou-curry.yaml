title: {fr: Thiou curry, en: Thiou curry}
aliases: [thiou kari, cuu kari]
summary:
  fr: Poulet et pommes de terre dans une sauce jaune aux oignons et au curry doux, un déjeuner de ville.
  en: Chicken and potatoes in a yellow sauce of onions and mild curry powder, a town lunch.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 3
goes_with: [sn-sauce-kaani]
starch: {side: sn-riz-blanc, dish: {fr: Thiou curry, en: Thiou curry}, alternatives: [sn-pain, ma-couscous-nature]}
art: {vessel: clay, plating: beside, base: rice, sauce: onion yellow, toppings: [drumstick, potato, carrot]}
ingredients:
  - 700 g chicken_thigh
  - 2 tbsp vegetable_oil
  - 4 onion | en dés | diced
  - 3 clove garlic | écrasé | crushed
  - 1.5 tbsp curry_powder
  - 2 potato | en cubes | cubed
  - 2 carrot | en bâtonnets | in batons
  - 1 tbsp mustard
  - 1 tbsp vinegar
  - 500 g broken_rice for_starch
  - salt
steps:
  - fr: Salez les cuisses de poulet et dorez-les 10 min dans l’huile, côté peau d’abord, à feu assez vif.
    en: Salt the chicken thighs and brown them in the oil for 10 min, skin side first, over fairly high heat.
  - fr: Ajoutez les oignons et l’ail ; quand ils sont translucides, après 6 min, poudrez de curry et remuez 1 min.
    en: Add the onions and garlic; when they are translucent, after 6 min, sprinkle on the curry powder and stir for 1 min.
  - fr: Ajoutez les pommes de terre, les carottes, la moutarde et de l’eau presque à hauteur. Mijotez 30 min, jusqu’à ce que le jus du poulet soit clair.
    en: Add the potatoes, carrots, mustard and water almost to cover. Simmer for 30 min, until the chicken juices run clear.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert et à feu doux dans une fois et demie son volume d’eau salée.
    en: Meanwhile, cook the rice in a closed pan on low heat for 18 min with one and a half times its volume of salted water.
    for_starch: true
  - fr: Écrasez un peu de pomme de terre pour lier la sauce, puis ajoutez le vinaigre.
    en: Crush a little of the potato to thicken the sauce, then add the vinegar.
