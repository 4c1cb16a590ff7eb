title: {fr: Gozo, en: Gozo}
aliases: [boule de manioc]
summary:
  fr: La boule de farine de manioc roui, souple et un peu acide, sans laquelle un Centrafricain n’a pas mangé.
  en: The supple, faintly sour ball of retted cassava flour, without which a Central African has not eaten.
type: side
servings: 4
minutes: 20
frequency: everyday
keeps: 0
art: {vessel: calabash, plating: beside, base: ball cream}
ingredients:
  - 360 g cassava_flour
  - 850 ml water
steps:
  - fr: Passez la farine de manioc au tamis pour retenir les fibres.
    en: Put the cassava flour through a sieve to hold back the fibres.
  - fr: Faites bouillir l’eau et mettez-en un quart de côté.
    en: Boil the water and set a quarter of it aside.
  - fr: Versez toute la farine dans la marmite et rabattez la pâte contre la paroi 8 min à feu doux, en ajoutant l’eau réservée si elle est trop dure.
    en: Tip all the flour into the pot and fold the dough against the side for 8 min over low heat, adding the reserved water if it is too stiff.
  - fr: Quand il ne reste aucun point blanc, faites-la sauter dans une calebasse mouillée pour l’arrondir.
    en: When no white specks remain, toss it in a wet calabash to round it.
