title: {fr: Liboke ya mbika, en: Liboke ya mbika}
aliases: [mbika]
summary:
  fr: Graines de courge moulues et bœuf mijoté, pris ensemble dans un paquet de feuilles, un plat que l’on sert aux invités.
  en: Ground egusi and stewed beef set together in a leaf parcel, a dish served to guests.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 115
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: cm-plantains-verts-bouillis, dish: {fr: Liboke ya mbika, en: Liboke ya mbika}, alternatives: [cd-chikwangue, cd-fufu-mais-manioc]}
art: {vessel: leaf, plating: beside, base: tubers yellow, sauce: minced beige, toppings: [meat, parcel]}
ingredients:
  - 280 g egusi | moulues | ground
  - 450 g beef | en très petits dés | very finely diced
  - 1 onion
  - 5 spring_onion
  - 1 scotch_bonnet optional
  - 1 tbsp vegetable_oil
  - 500 ml water
  - 4 banana_leaf
  - 5 green_plantain for_starch
  - salt
steps:
  - fr: Faites revenir le bœuf et l’oignon haché 6 min dans l’huile, ajoutez l’eau et du sel, et cuisez 25 min à couvert.
    en: Fry the beef and chopped onion in the oil for 6 min, add the water and salt, and cook covered for 25 min.
  - fr: Hors du feu, incorporez l’égousi, les oignons verts et le piment hachés, pour obtenir une bouillie épaisse.
    en: Off the heat, stir in the egusi and the chopped spring onions and Scotch bonnet, to make a thick porridge.
  - fr: Partagez entre des feuilles de bananier doublées et assouplies, et fermez chaque liboke d’un lien.
    en: Share between doubled, softened banana leaves and close each liboke with a tie.
  - fr: Calez les paquets sur une grille au-dessus d’un fond d’eau bouillante. Couvrez et cuisez 1 h, en rajoutant de l’eau au besoin, jusqu’à ce que le mbika se tranche.
    en: Wedge the parcels on a rack above a little boiling water. Cover and cook for 1 h, topping up as needed, until the mbika can be sliced.
  - fr: Pendant ce temps, faites bouillir les plantains pelés 30 min et servez-les autour des paquets.
    en: Meanwhile, boil the peeled plantains for 30 min and serve them around the parcels.
    for_starch: true
