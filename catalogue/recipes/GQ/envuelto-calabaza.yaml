title: {fr: Envuelto de calabaza, en: Envuelto de calabaza}
summary:
  fr: Des graines de courge moulues et du poisson fumé, cuits en paquet de feuille, un plat de fête fang.
  en: Ground squash seeds and smoked fish cooked in a leaf parcel, a Fang feast dish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: sometimes
occasions: [ceremony]
keeps: 2
freezes: true
same_as: cm-mets-de-pistache
starch: {side: cm-plantains-bouillis, dish: {fr: Envuelto de calabaza, en: Envuelto de calabaza}, alternatives: [cm-baton-de-manioc, cm-manioc-bouilli]}
art: {vessel: leaf, plating: pile, toppings: [parcel, whole_plantain]}
ingredients:
  - 220 g egusi | moulu | ground
  - 200 g smoked_fish | sans arêtes | boned
  - 1 onion
  - 0.5 scotch_bonnet optional
  - 280 ml water | tiède | lukewarm
  - 3 banana_leaf
  - 4 ripe_plantain for_starch
  - 0.75 tsp salt
steps:
  - fr: Écrasez l’oignon avec le piment et le sel. Ajoutez l’égousi, puis l’eau petit à petit, et enfin le poisson fumé effeuillé.
    en: Crush the onion with the Scotch bonnet and salt. Add the egusi, then the water by degrees, and lastly the flaked smoked fish.
  - fr: Ramollissez les feuilles de bananier sur le feu, doublez-les et enfermez-y la pâte en un paquet par personne, bien ficelé.
    en: Make the banana leaves limp over the fire, double them and enclose the paste in one well-tied parcel per person.
  - fr: "Cuisez 1 h 10 à la vapeur, sans laisser la marmite sécher : l’envuelto doit se couper au couteau."
    en: Steam for 1 h 10, never letting the pot run dry; the envuelto should cut with a knife.
  - fr: Pendant ce temps, faites bouillir les plantains 20 min et pelez-les pour accompagner les envueltos.
    en: Meanwhile, boil the plantains for 20 min and peel them to go with the envueltos.
    for_starch: true
