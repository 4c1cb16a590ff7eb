title: {fr: Foofoo, en: Foofoo}
summary:
  fr: Boule aigrelette de manioc fermenté, qui remplace le riz du samedi sous les plasas.
  en: A sourish ball of fermented cassava that replaces rice under Saturday’s plasas.
type: side
servings: 4
minutes: 35
frequency: everyday
keeps: 2
art: {vessel: enamel, plating: beside, base: ball cream}
ingredients:
  - 750 g cassava_dough
  - 650 ml water
steps:
  - fr: Allongez la pâte de manioc avec l’eau et pressez-la à travers un tamis ; jetez ce qui y reste.
    en: Thin the cassava dough with the water and press it through a sieve; throw away what stays behind.
  - fr: Tournez ce liquide 22 min sur feu moyen, de plus en plus fort à mesure qu’il prend, jusqu’à ce qu’il soit vitreux partout.
    en: Stir this liquid over medium heat for 22 min, harder and harder as it sets, until it is glassy throughout.
  - fr: Faites sauter chaque portion dans un bol humide pour la bouler.
    en: Toss each helping in a damp bowl to round it.
