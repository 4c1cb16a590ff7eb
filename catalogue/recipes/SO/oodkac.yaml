title: {fr: Oodkac, en: Oodkac}
aliases: [muqmad]
summary:
  fr: Miettes de bœuf confites au ghee et à la cardamome, provision des nomades devenue petit-déjeuner.
  en: Morsels of beef fried down in ghee and cardamom, a nomad’s provision turned breakfast.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 60
frequency: sometimes
occasions: [ceremony, suhoor]
keeps: 3
freezes: true
goes_with: [so-shaah]
starch: {side: so-kimis, dish: {fr: Oodkac, en: Oodkac}, alternatives: [so-canjeero-nature]}
art: {vessel: calabash, plating: beside, base: chapati, sauce: minced dark_brown gold, toppings: []}
ingredients:
  - 500 g beef | maigre | lean
  - 4 tbsp ghee
  - 2 clove garlic | pilées | crushed
  - 1 tsp cardamom | moulue | ground
  - 6 chapati for_starch | à la place du canjeero | in place of canjeero
  - salt
steps:
  - fr: Taillez le bœuf en dés de 5 mm et salez-le.
    en: Cut the beef into 5 mm dice and salt it.
  - fr: Chauffez-le 25 min dans une sauteuse à feu moyen, jusqu’à ce que toute son eau soit partie.
    en: Heat it in a wide pan over medium heat for 25 min, until all its moisture has gone.
  - fr: Ajoutez le ghee et faites frire 12 min, jusqu’à ce qu’il soit sombre et ferme, avec l’ail et la cardamome pour finir.
    en: Add the ghee and fry for 12 min, until dark and chewy, with the garlic and cardamom to finish.
  - fr: Servez à la cuillère sur les chapatis ; le reste se garde trois jours au réfrigérateur.
    en: Spoon onto the chapatis; any left keeps for three days in the fridge.
    for_starch: true
