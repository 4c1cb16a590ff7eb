title: {fr: Pain à l’avocat, en: Fouta avocado bread}
aliases: [piya]
summary:
  fr: L’avocat de Dalaba écrasé dans le pain à la place du beurre, le petit-déjeuner de la saison des pluies.
  en: Dalaba avocado mashed into bread in place of butter, breakfast in the rainy season.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
art: {vessel: board, plating: pile, toppings: [sandwich light_green, avocado]}
ingredients:
  - 2 avocado | bien mûrs | fully ripe
  - 2 spring_onion | ciselés | sliced
  - 0.5 lime
  - 1 baguette | ou tapalapa | or tapalapa
  - salt
steps:
  - fr: Réchauffez la baguette 3 min au-dessus du feu et ouvrez-la.
    en: Warm the baguette over the fire for 3 min and open it.
  - fr: Prélevez la chair des avocats à la cuillère et écrasez-la directement sur la mie.
    en: Spoon out the avocado flesh and crush it directly onto the crumb.
  - fr: Ajoutez le sel, les oignons verts et quelques gouttes de citron vert, puis refermez.
    en: Add salt, the spring onions and a few drops of lime, then close it up.
