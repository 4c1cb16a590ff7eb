title: {fr: Kondowole, en: Kondowole}
aliases: [nsima ya chinangwa]
summary:
  fr: Le nsima de manioc des rives nord du lac, si dense qu’on le tourne à deux mains.
  en: The cassava nsima of the northern lakeshore, so dense that it is stirred with both hands.
type: side
servings: 4
minutes: 15
frequency: regional
keeps: 0
same_as: cd-fufu-de-manioc
art: {vessel: clay, plating: pool, base: ball beige}
ingredients:
  - 780 ml water
  - 340 g cassava_flour
steps:
  - fr: Portez l’eau à forte ébullition, baissez le feu et versez la farine de manioc en deux fois, sans faire de bouillie d’abord.
    en: Get the water boiling hard, lower the heat and add the cassava flour in two lots, with no gruel made first.
  - fr: Bloquez la marmite et tordez la pâte autour du bâton pendant 8 min, jusqu’à ce qu’elle soit vitreuse. Partagez-la avec les mains mouillées dès qu’elle se laisse toucher.
    en: Wedge the pot and twist the dough round the stick for 8 min, until glassy. Divide it with wet hands once it is cool enough to touch.
