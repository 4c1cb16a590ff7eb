title: {fr: Dockounou de banane, en: Plantain dockounou}
aliases: [dokounou banane, doclou]
summary:
  fr: Gâteau moelleux de plantain trop mûr cuit dans des feuilles, vendu sur les marchés du pays baoulé.
  en: A moist cake of overripe plantain cooked in leaves, sold in the markets of Baoulé country.
type: snack
meals: [breakfast]
servings: 6
minutes: 200
frequency: regional
keeps: 3
freezes: true
art: {vessel: basket, plating: pile, toppings: [parcel khaki, square caramel]}
ingredients:
  - 5 ripe_plantain | noires et molles | black and soft
  - 150 g rice_flour
  - 0.5 tsp salt
  - 3 banana_leaf
steps:
  - fr: Pétrissez la chair des plantains avec la farine de riz et le sel. Couvrez et laissez reposer 2 h, pour une pointe d’acidité.
    en: Knead the plantain flesh with the rice flour and salt. Cover and rest for 2 h, for a hint of sourness.
  - fr: Ébouillantez les feuilles de bananier et découpez-les en carrés.
    en: Scald the banana leaves and cut them into squares.
  - fr: Déposez une louche de pâte sur chacun et pliez en paquets bien fermés.
    en: Put a ladle of the mixture on each and fold into tight parcels.
  - fr: Cuisez 1 h à la vapeur, jusqu’à ce que les paquets soient fermes. Déballez-les tièdes.
    en: Steam for 1 h, until the parcels feel firm. Unwrap while warm.
