title: {fr: Kanda de poisson, en: Fish kanda}
summary:
  fr: Du poisson frais pilé avec des graines de courge, cuit à la vapeur dans des feuilles et vendu au marché.
  en: Fresh fish pounded with squash seeds, steamed in leaves and sold at the market.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: sometimes
occasions: [ceremony]
keeps: 2
freezes: true
starch: {side: cd-chikwangue, dish: {fr: Kanda de poisson, en: Fish kanda}, alternatives: [cf-gozo, cm-plantains-bouillis]}
art: {vessel: leaf, plating: pile, toppings: [parcel]}
ingredients:
  - 400 g white_fish_fillet
  - 180 g egusi | moulu | ground
  - 1 onion
  - 3 clove garlic
  - 2 bird_chilli optional
  - 150 ml water
  - 3 banana_leaf
  - 4 cassava_stick for_starch | achetés cuits | bought cooked
  - 1 tsp salt
steps:
  - fr: Vérifiez qu’il ne reste aucune arête dans le poisson, puis pilez-le avec l’oignon, l’ail, les piments et le sel.
    en: Check that no bone is left in the fish, then pound it with the onion, garlic, chillies and salt.
  - fr: Incorporez l’égousi et l’eau pour obtenir une farce souple.
    en: Work in the egusi and water to make a soft paste.
  - fr: Flétrissez les feuilles de bananier à la flamme et pliez-y la farce en paquets de la taille d’une main.
    en: Wither the banana leaves in a flame and fold the paste into hand-sized parcels.
  - fr: Cuisez 55 min à la vapeur, jusqu’à ce que les paquets soient gonflés et fermes.
    en: Steam for 55 min, until the parcels are puffed and firm.
  - fr: Pendant ce temps, glissez les bâtons de manioc 10 min dans le même panier pour les servir chauds.
    en: Meanwhile, tuck the cassava sticks into the same steamer for 10 min to serve them hot.
    for_starch: true
