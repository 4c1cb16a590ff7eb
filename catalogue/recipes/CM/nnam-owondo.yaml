title: {fr: Mets d’arachide, en: Groundnut pudding}
aliases: [nnam owondo, nam wondo]
summary:
  fr: Paquets d’arachide grillée aux crevettes séchées, provision de voyage des Beti avec le bâton de manioc.
  en: Parcels of roasted peanut and dried shrimp, the Beti traveller’s provision with a cassava stick.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: regional
keeps: 2
freezes: true
starch: {side: cm-baton-de-manioc, dish: {fr: Mets d’arachide, en: Groundnut pudding}, alternatives: [cm-plantains-bouillis, cm-manioc-bouilli]}
art: {vessel: leaf, plating: beside, base: sticks, toppings: [parcel, square brown]}
ingredients:
  - 250 g roasted_peanuts | sans sel | unsalted
  - 40 g dried_shrimp
  - 120 g smoked_fish | sans arêtes | boned
  - 1 scotch_bonnet optional
  - 300 ml water | chaude | hot
  - 3 banana_leaf
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - 0.5 tsp salt
steps:
  - fr: Broyez les arachides avec le piment jusqu’à ce qu’elles forment une pâte grasse.
    en: Grind the peanuts with the Scotch bonnet until they form an oily paste.
  - fr: Détendez-la avec l’eau chaude, salez et mêlez-y les crevettes séchées rincées et le poisson fumé en miettes.
    en: Loosen with the hot water, season and mix in the rinsed dried shrimp and crumbled smoked fish.
  - fr: Répartissez dans des carrés doublés de feuille de bananier passée au feu, pliez en paquets plats et liez-les.
    en: Divide among doubled squares of heat-softened banana leaf, fold into flat parcels and tie.
  - fr: Posez-les dans une marmite sur un lit de chutes de feuilles, avec un fond d’eau. Couvrez et cuisez 1 h 15 à feu moyen, en rajoutant de l’eau bouillante dès qu’elle baisse. Le mets doit être pris et brun.
    en: Set them in a pot on a bed of leaf trimmings over a little water. Cover and steam for 1 h 15 over medium heat, topping up with boiling water whenever it runs low. The pudding should be set and brown.
  - fr: Laissez tiédir avant d’ouvrir les paquets.
    en: Let the parcels cool a little before opening them.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec le mets.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the pudding.
    for_starch: true
