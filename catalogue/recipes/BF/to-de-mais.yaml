title: {fr: Tô de maïs, en: Maize tô}
aliases: [saghbo de maïs, tô blanc]
summary:
  fr: Le tô blanc des familles burkinabè, légèrement acidulé à l’eau de tamarin, qui va avec toutes les sauces.
  en: The white tô of Burkinabè families, lightly soured with tamarind water, which suits any sauce.
type: side
servings: 4
minutes: 40
frequency: everyday
keeps: 1
art: {vessel: calabash, plating: beside, base: ball white}
ingredients:
  - 360 g maize_flour | blanche, fine | fine, white
  - 20 g tamarind
  - 1.5 l water
steps:
  - fr: Malaxez le tamarin dans l’eau froide, puis passez cette eau au tamis au-dessus de la marmite.
    en: Squeeze the tamarind about in the cold water, then sieve that water into the pot.
  - fr: Fouettez-y un tiers de la farine de maïs, portez à ébullition sans cesser de tourner et laissez cuire cette bouillie 10 min.
    en: Whisk in a third of the maize flour, bring to the boil, stirring all the time, and cook this gruel for 10 min.
  - fr: Jetez-y le reste de farine en plusieurs fois et travaillez énergiquement 12 min à feu doux, jusqu’à ce que le tô soit lisse et lourd.
    en: Throw in the remaining flour in several lots and work it hard over low heat for 12 min, until the tô is smooth and heavy.
  - fr: Déposez-le par louches dans un plat humide et laissez-le prendre 10 min.
    en: Ladle it into a damp dish and let it set for 10 min.
