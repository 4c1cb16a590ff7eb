title: {fr: Envuelto de cacahuete, en: Envuelto de cacahuete}
aliases: [envuelto de pollo]
summary:
  fr: Poulet enrobé de pâte d’arachide et cuit dans une feuille de bananier, l’un des envueltos typiques du pays.
  en: Chicken coated in peanut butter and cooked in a banana leaf, one of the country’s typical envueltos.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
frequency: sometimes
keeps: 3
freezes: true
starch: {side: cm-plantains-bouillis, dish: {fr: Envuelto de cacahuete, en: Envuelto de cacahuete}, alternatives: [cm-baton-de-manioc, cm-manioc-bouilli]}
art: {vessel: leaf, plating: beside, base: tubers gold, toppings: [parcel, meat caramel]}
ingredients:
  - 450 g chicken_breast
  - 150 g peanut_paste
  - 1 onion
  - 2 clove garlic
  - 0.5 scotch_bonnet optional
  - 150 ml water
  - 3 banana_leaf
  - 4 ripe_plantain for_starch
  - 0.75 tsp salt
steps:
  - fr: Mixez la pâte d’arachide, l’oignon, l’ail, le piment, l’eau et le sel en une pommade.
    en: Blend the peanut butter, onion, garlic, Scotch bonnet, water and salt to a soft paste.
  - fr: Mêlez-y le poulet en lanières et répartissez sur les feuilles de bananier rendues souples au feu. Nouez en aumônières.
    en: Mix in the chicken in strips and divide among the banana leaves, made pliable over a flame. Tie into purses.
  - fr: Cuisez les paquets 1 h à la vapeur, en surveillant le niveau d’eau.
    en: Steam the parcels for 1 h, watching the water level.
  - fr: Pendant ce temps, cuisez les plantains 20 min dans le même panier et pelez-les pour servir.
    en: Meanwhile, steam the plantains for 20 min in the same pot and peel them to serve.
    for_starch: true
  - fr: Ouvrez un paquet pour vérifier que le poulet est blanc à cœur et son jus clair.
    en: Open one parcel to check that the chicken is white throughout and its juices run clear.
