title: {fr: Muhogo wa nazi, en: Muhogo wa nazi}
summary:
  fr: Manioc fondant dans le lait de coco, un plat des soirs de ramadan sur la côte, ici sans le poisson qui l’accompagne souvent.
  en: Cassava cooked soft in coconut milk, a dish for Ramadan evenings on the coast, here without the fish that often goes with it.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
occasions: [iftar]
keeps: 2
art: {vessel: clay, plating: pool, sauce: creamy cream, toppings: [cassava, tomato, chilli green]}
ingredients:
  - 1 kg cassava
  - 1 onion | émincé | sliced
  - 1 tomato | en dés | diced
  - 2 clove garlic | pilé | crushed
  - 1 green_chilli optional
  - 330 ml coconut_milk
  - salt
steps:
  - fr: Épluchez le manioc, fendez-le et retirez la fibre centrale. Faites-le bouillir 25 min à découvert, puis jetez l’eau.
    en: Peel the cassava, split it and remove the woody core. Boil uncovered for 25 min, then discard the water.
  - fr: Éparpillez dessus l’oignon, la tomate, l’ail et le piment vert entier. Salez et versez le lait de coco.
    en: Scatter the onion, tomato, garlic and whole green chilli over it. Season and pour in the coconut milk.
  - fr: Laissez mijoter 15 min en arrosant souvent, jusqu’à ce que les morceaux soient tendres à cœur et s’effritent dans la sauce.
    en: Simmer for 15 min, basting often, until the pieces are soft right through and crumbling into the sauce.
