title: {fr: Mets de pistache, en: Egusi pudding}
aliases: [nnam ngon, gâteau de pistache]
summary:
  fr: Pain de graines de courge au poisson fumé, cuit en feuilles et tranché aux dots et aux mariages.
  en: A loaf of ground egusi and smoked fish, steamed in leaves and sliced at betrothals and weddings.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 170
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 2
freezes: true
starch: {side: cm-baton-de-manioc, dish: {fr: Mets de pistache, en: Egusi pudding}, alternatives: [cm-plantains-bouillis, cm-miondo]}
art: {vessel: leaf, plating: beside, base: sticks, toppings: [square beige, smoked_fish, chilli]}
ingredients:
  - 400 g egusi | décortiquées | shelled
  - 300 g smoked_fish
  - 30 g dried_shrimp
  - 2 egg
  - 1 scotch_bonnet optional
  - 450 ml water | tiède | warm
  - 4 banana_leaf
  - 5 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
  - 1 tsp salt
steps:
  - fr: Moulez les graines d’égousi en poudre fine. Ôtez la peau et les arêtes du poisson fumé.
    en: Mill the egusi seeds to a fine powder. Skin and bone the smoked fish.
  - fr: Travaillez la poudre avec l’eau versée peu à peu, puis avec les œufs, jusqu’à la consistance d’une pâte à gâteau.
    en: Work the water into the powder little by little, then the eggs, until it is like cake batter.
  - fr: Ajoutez le poisson en gros éclats, les crevettes séchées, le piment écrasé et le sel.
    en: Fold in the fish in large flakes, the dried shrimp, crushed Scotch bonnet and the salt.
  - fr: Versez dans plusieurs épaisseurs de feuilles de bananier ramollies à la flamme et attachez en laissant de la place pour gonfler.
    en: Pour into several layers of flame-softened banana leaves and tie, leaving room to swell.
  - fr: Cuisez 2 h à la vapeur en surveillant le niveau d’eau. Une lame plantée au cœur doit ressortir propre.
    en: Steam for 2 h, watching the water level. A blade pushed into the centre should come out clean.
  - fr: Laissez tiédir 15 min avant de trancher.
    en: Cool for 15 min before slicing.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec les tranches.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the slices.
    for_starch: true
