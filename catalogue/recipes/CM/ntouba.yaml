title: {fr: Ntouba, en: Ntouba}
aliases: [ntuba, boule de plantain pilé]
summary:
  fr: Boules de plantain pilé des peuples de la forêt, faites à la dernière minute pour accompagner les sauces.
  en: The forest peoples’ balls of pounded plantain, made at the last minute to go with sauces.
type: side
servings: 4
minutes: 50
frequency: regional
keeps: 0
art: {vessel: clay, plating: beside, base: ball yellow}
ingredients:
  - 4 green_plantain
  - 1 ripe_plantain
  - 1.5 l water
steps:
  - fr: Pelez les plantains verts et mûrs, fendez-les et grattez le fil noir du centre.
    en: Peel the green and ripe plantains, split them and scrape out the dark thread in the middle.
  - fr: Cuisez-les 30 min dans l’eau bouillante et laissez-les dedans, feu éteint.
    en: Cook for 30 min in the boiling water and leave them in it, off the heat.
  - fr: Pilez-les morceau par morceau en mouillant le pilon, puis tous ensemble 8 min, jusqu’à obtenir une pâte sans grumeaux.
    en: Pound piece by piece, wetting the pestle, then all together for 8 min, until free of lumps.
  - fr: Lissez en boules et servez sans attendre.
    en: Smooth into balls and serve without delay.
