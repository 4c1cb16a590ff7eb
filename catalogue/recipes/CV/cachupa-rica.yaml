title: {fr: Cachupa rica, en: Cachupa rica}
aliases: [katxupa, catchupa]
summary:
  fr: Le plat national, maïs et haricots mijotés des heures avec porc et saucisse, pour le samedi en famille.
  en: The national dish, maize and beans simmered for hours with pork and sausage, for Saturday with the family.
type: main
meals: [lunch, dinner]
servings: 8
minutes: 200
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 3
freezes: true
goes_with: [cv-doce-de-papaia, cv-ponche]
advance:
  hours: 12
  fr: Faites tremper ensemble le maïs concassé, les haricots rouges et les pois du Cap. Salez les travers de porc et gardez-les au frais.
  en: Soak the samp, kidney beans and butter beans together. Salt the pork ribs and keep them in the fridge.
art: {vessel: clay, plating: pool, sauce: beans gold, toppings: [sausage, meat, cabbage dark_green, cassava]}
ingredients:
  - 450 g samp
  - 150 g kidney_beans
  - 150 g lima_beans
  - 700 g pork_ribs
  - 120 g bacon | en un morceau | in one piece
  - 200 g chorizo
  - 2 bay_leaf
  - 300 g cassava | pelé, sans sa fibre centrale | peeled and cored
  - 400 g sweet_potato | pelées | peeled
  - 250 g kale
  - 2 onion | hachés | chopped
  - 4 clove garlic | haché | chopped
  - 2 tbsp olive_oil
  - salt
steps:
  - fr: Égouttez le maïs et les haricots, couvrez-les largement d’eau et faites bouillir fort 10 min. Ajoutez le laurier et laissez frémir 1 h.
    en: Drain the samp and beans, cover with plenty of water and boil hard for 10 min. Add the bay leaves and simmer for 1 h.
  - fr: Ajoutez les travers rincés, le lard et le chorizo pour 1 h, en gardant tout immergé avec de l’eau chaude.
    en: Add the rinsed ribs, bacon and chorizo for 1 h, keeping everything submerged with hot water.
  - fr: Dorez les oignons et l’ail 8 min dans l’huile d’olive. Versez-les dans la marmite avec le manioc, la patate douce et le chou kale en gros morceaux, et cuisez 40 min.
    en: Brown the onions and garlic in the olive oil for 8 min. Add them to the pot with the cassava, sweet potato and kale in large pieces, and cook for 40 min.
  - fr: Laissez le bouillon épaissir 15 min hors du feu. Tranchez les viandes et servez-les sur le maïs.
    en: Let the broth thicken off the heat for 15 min. Slice the meats and serve them over the maize.
