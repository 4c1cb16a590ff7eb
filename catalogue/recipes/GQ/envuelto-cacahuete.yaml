title: {fr: Envuelto de cacahuete, en: Envuelto de cacahuete}
aliases: [envuelto de pollo]
summary:
  fr: Poulet enrobé de pâte d’arachide et cuit dans une feuille de bananier, l’un des envueltos typiques du pays.
  en: Chicken coated in peanut butter and cooked in a banana leaf, one of the country’s typical envueltos.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
art: {vessel: leaf, plating: beside, base: tubers gold, toppings: [parcel, meat caramel]}
ingredients:
  - 450 g chicken_breast
  - 150 g peanut_paste
  - 1 onion
  - 2 clove garlic
  - 0.5 scotch_bonnet
  - 150 ml water
  - 3 banana_leaf
  - 4 ripe_plantain
  - salt
steps:
  - fr: Mixez la pâte d’arachide, l’oignon, l’ail, le piment, l’eau et du sel en une pommade.
    en: Blend the peanut butter, onion, garlic, Scotch bonnet, water and salt to a soft paste.
  - fr: Mêlez-y le poulet en lanières et répartissez sur les feuilles de bananier rendues souples au feu. Nouez en aumônières.
    en: Mix in the chicken in strips and divide among the banana leaves, made pliable over a flame. Tie into purses.
  - fr: Cuisez 40 min à la vapeur, puis ajoutez les plantains dans le panier et poursuivez 20 min.
    en: Steam for 40 min, then add the plantains to the basket and go on for 20 min.
  - fr: Ouvrez un paquet pour vérifier que le poulet est blanc à cœur et son jus clair, et servez avec les plantains pelés.
    en: Open one parcel to check that the chicken is white throughout and its juices run clear, and serve with the peeled plantains.
