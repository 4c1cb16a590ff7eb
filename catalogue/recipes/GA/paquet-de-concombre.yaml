title: {fr: Paquet de concombre aux crevettes, en: Egusi and prawn parcel}
aliases: [paquet de concombre]
summary:
  fr: Au Gabon, le « concombre » est une graine de courge, ici cuite en paquet avec des crevettes pour les mariages.
  en: In Gabon “concombre” means egusi seed, here steamed in a parcel with fresh prawns for weddings.
type: starter
servings: 6
minutes: 80
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 1
freezes: true
goes_with: [cm-baton-de-manioc]
art: {vessel: leaf, plating: pile, toppings: [square cream, prawn, parcel]}
ingredients:
  - 220 g egusi | en poudre | powdered
  - 400 g prawns
  - 1 onion
  - 2 clove garlic
  - 5 sprig scent_leaf
  - 220 ml water
  - 3 banana_leaf
  - 0.75 tsp salt
steps:
  - fr: Décortiquez les crevettes. Faites bouillir les carapaces 8 min dans l’eau, filtrez et laissez tiédir.
    en: Peel the prawns. Boil the shells in the water for 8 min, strain and cool slightly.
  - fr: Pétrissez l’égousi avec ce jus, l’oignon et l’ail râpés, le basilic ciselé et le sel.
    en: Knead the egusi with this liquid, the grated onion and garlic, the shredded scent leaf and the salt.
  - fr: Ajoutez les crevettes coupées en deux et enfermez en petits paquets dans les feuilles de bananier chauffées.
    en: Add the halved prawns and seal in small parcels of warmed banana leaf.
  - fr: Cuisez à la vapeur 45 min, jusqu’à ce que la pâte soit spongieuse, et laissez chacun ouvrir le sien.
    en: Steam for 45 min, until the paste is spongy, and let everyone open their own.
