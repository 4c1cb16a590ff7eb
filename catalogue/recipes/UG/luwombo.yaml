title: {fr: Luwombo de poulet, en: Chicken luwombo}
aliases: [oluwombo, luwombo]
summary:
  fr: Poulet cuit à la vapeur dans une bourse de feuilles de bananier, plat royal offert au futur gendre.
  en: Chicken steamed in a pouch of banana leaves, a royal dish offered to a future son-in-law.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 170
festive: true
frequency: sometimes
occasions: [christmas, easter, ceremony]
keeps: 3
goes_with: [ug-butunda]
art: {vessel: leaf, plating: beside, base: mash yellow, sauce: clear orange, toppings: [drumstick, parcel]}
ingredients:
  - 1.1 kg chicken | en quartiers | quartered
  - 5 banana_leaf | sans déchirure | untorn
  - 3 tomato | pelées, hachées | peeled and chopped
  - 1 onion | haché | chopped
  - 1 carrot | en rondelles | sliced
  - 300 ml water
  - 10 green_banana | pelées | peeled
  - salt
steps:
  - fr: Salez le poulet et faites-le brunir 12 min sur la braise ou sous le gril.
    en: Salt the chicken and brown it over embers or under the grill for 12 min.
  - fr: Assouplissez les feuilles de bananier à la flamme et amincissez leur nervure. Gardez de quoi envelopper les bananes et tapissez des bols avec les autres, pliées en double.
    en: Soften the banana leaves over a flame and pare down their ribs. Keep back enough to wrap the bananas and line bowls with the others, folded double.
  - fr: Répartissez-y le poulet, les tomates, l’oignon, la carotte et l’eau. Relevez les bords et liez en bourses étanches.
    en: Share out the chicken, tomatoes, onion, carrot and water. Gather up the edges and tie into watertight pouches.
  - fr: Dressez-les dans un cuit-vapeur avec les bananes vertes enveloppées des feuilles réservées. Cuisez 2 h, en surveillant l’eau ; le jus du poulet doit être clair.
    en: Stand them in a steamer with the green bananas wrapped in the reserved leaves. Cook for 2 h, watching the water; the chicken juices must run clear.
  - fr: Écrasez les bananes et laissez chacun dénouer sa bourse.
    en: Mash the bananas and let everyone untie their own pouch.
