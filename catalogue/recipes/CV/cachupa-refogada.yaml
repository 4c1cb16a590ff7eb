title: {fr: Cachupa refogada, en: Cachupa refogada}
aliases: [cachupa guisada, cachupa frita]
summary:
  fr: La cachupa de la veille rissolée à l’oignon et coiffée d’un œuf, le petit-déjeuner de tout l’archipel, ici sans saucisse.
  en: Yesterday’s cachupa fried with onion and topped with an egg, breakfast throughout the islands, here without sausage.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 180
frequency: everyday
keeps: 0
advance:
  hours: 12
  fr: Faites tremper le maïs concassé et les haricots rouges dans beaucoup d’eau froide.
  en: Soak the samp and kidney beans in plenty of cold water.
art: {vessel: plate, plating: crown, base: beans gold, toppings: [poached_egg, onion caramel]}
ingredients:
  - 200 g samp
  - 100 g kidney_beans
  - 2 onion | émincés | sliced
  - 2 clove garlic | haché | chopped
  - 3 tbsp olive_oil
  - 4 egg
  - salt
steps:
  - fr: Égouttez le maïs et les haricots rouges, couvrez-les largement d’eau fraîche et faites-les bouillir fort 10 min, puis mijoter 2 h, jusqu’à ce qu’ils soient tendres. Égouttez et laissez sécher 15 min sur un plateau. Avec un reste de cachupa, sautez cette étape.
    en: Drain the samp and kidney beans, cover well with fresh water and boil hard for 10 min, then simmer for 2 h, until tender. Drain and leave to dry on a tray for 15 min. If you have leftover cachupa, skip this step.
  - fr: Faites dorer les oignons et l’ail 6 min dans les deux tiers de l’huile d’olive.
    en: Brown the onions and garlic in two thirds of the olive oil for 6 min.
  - fr: Ajoutez le maïs et les haricots cuits, salez et tassez. Laissez une croûte se former, 12 min à feu moyen-vif, en retournant de loin en loin.
    en: Add the cooked samp and beans, season and press down. Let a crust form over medium-high heat for 12 min, turning only now and then.
  - fr: Faites frire les œufs 3 min dans le reste d’huile et posez-en un sur chaque assiette.
    en: Fry the eggs in the remaining oil for 3 min and put one on each plate.
