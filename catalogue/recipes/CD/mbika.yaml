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
art: {vessel: leaf, plating: beside, base: tubers yellow, sauce: minced beige, toppings: [meat, parcel]}
ingredients:
  - 280 g egusi | moulues | ground
  - 450 g beef | en très petits dés | very finely diced
  - 1 onion
  - 5 spring_onion
  - 1 scotch_bonnet
  - 1 tbsp vegetable_oil
  - 500 ml water
  - 4 banana_leaf
  - 5 green_plantain
  - salt
steps:
  - fr: Faites revenir le bœuf et l’oignon haché 6 min dans l’huile, ajoutez l’eau et du sel, et cuisez 25 min à couvert.
    en: Fry the beef and chopped onion in the oil for 6 min, add the water and salt, and cook covered for 25 min.
  - fr: Hors du feu, incorporez l’égousi, les oignons verts et le piment hachés, pour obtenir une bouillie épaisse.
    en: Off the heat, stir in the egusi and the chopped spring onions and Scotch bonnet, to make a thick porridge.
  - fr: Partagez entre des feuilles de bananier doublées et assouplies, et fermez chaque liboke d’un lien.
    en: Share between doubled, softened banana leaves and close each liboke with a tie.
  - fr: Calez les paquets sur les plantains pelés dans une marmite, avec de l’eau à hauteur des plantains. Couvrez et cuisez 1 h, jusqu’à ce que le mbika se tranche, puis servez le tout.
    en: Wedge the parcels on top of the peeled plantains in a pot, with water level with the plantains. Cover and cook for 1 h, until the mbika can be sliced, then serve together.
