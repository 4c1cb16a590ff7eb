title: {fr: Couscous de riz, en: Rice fufu}
summary:
  fr: Du riz très cuit, écrasé en boules, que l’on sert dans le Nord avec les sauces de feuilles.
  en: Very soft rice mashed into balls, served in the North with leaf sauces.
type: side
servings: 4
minutes: 40
frequency: regional
keeps: 1
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 320 g broken_rice
  - 1.2 l water
steps:
  - fr: Rincez le riz brisé une fois et cuisez-le 30 min dans l’eau, à couvert et à feu doux, jusqu’à ce qu’il s’écrase entre deux doigts.
    en: Rinse the broken rice once and cook it in the water for 30 min, lid on and heat low, until it smears between two fingers.
  - fr: Écrasez-le 5 min contre la marmite à la spatule, puis faites-en des boules dans une calebasse humide.
    en: Mash it against the pot with a paddle for 5 min, then form it into balls in a damp calabash.
