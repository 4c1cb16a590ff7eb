title: {fr: Tori, en: Tori}
aliases: [tô de manioc]
summary:
  fr: La pâte de farine de manioc de Haute-Guinée, faite pour les sauces gluantes.
  en: Upper Guinea’s cassava flour paste, made for slippery sauces.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: calabash, plating: beside, base: ball cream}
ingredients:
  - 380 g cassava_flour
  - 1.1 l water
steps:
  - fr: Quand l’eau bout, mettez-en une louche de côté et faites tomber la farine de manioc dans le reste, sans cesser de tourner.
    en: When the water boils, set a ladleful aside and let the cassava flour fall into the rest, stirring all the time.
  - fr: Rabattez la pâte contre la marmite 20 min à feu doux, en ajoutant l’eau réservée si elle durcit, jusqu’à ce qu’elle soit élastique et translucide.
    en: Fold the paste against the pot for 20 min on low heat, adding the reserved water if it stiffens, until elastic and translucent.
  - fr: Façonnez une boule par personne en la faisant sauter dans une calebasse mouillée.
    en: Shape a ball for each person by tossing it in a wet calabash.
