title: {fr: Water fufu, en: Water fufu}
aliases: [watafufu]
summary:
  fr: La pâte de manioc roui du Sud-Ouest, ferme et élastique, compagne attitrée de l’eru.
  en: The retted cassava paste of the South-West, firm and springy, and eru’s regular partner.
type: side
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: ball white}
ingredients:
  - 750 g cassava_dough
  - 250 ml water
steps:
  - fr: Écrasez la pâte de manioc à la main dans une marmite avec la moitié de l’eau, en retirant les fibres.
    en: Squash the cassava dough by hand in a pot with half the water, picking out any fibres.
  - fr: Retournez-la 20 min au bâton sur feu moyen, en l’aspergeant du reste de l’eau, jusqu’à ce qu’elle soit ivoire de part en part.
    en: Fold it over with a stick for 20 min on medium heat, splashing in the remaining water, until ivory all the way through.
  - fr: Roulez-la en boudins sur une assiette mouillée.
    en: Roll it into logs on a wet plate.
