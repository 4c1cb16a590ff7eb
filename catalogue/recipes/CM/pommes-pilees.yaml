title: {fr: Pommes pilées, en: Pounded potatoes and beans}
aliases: [pilé de pommes, tukuni, banso tukuni]
summary:
  fr: Pommes de terre et haricots rouges pilés à l’huile de palme, le repas des jours de champ sur les hauts plateaux.
  en: Potatoes and red beans pounded with palm oil, the meal for farm days in the western highlands.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
keeps: 2
advance:
  hours: 8
  fr: La veille, couvrez les haricots rouges de beaucoup d’eau froide.
  en: The night before, cover the kidney beans with plenty of cold water.
art: {vessel: clay, plating: crown, base: mash orange, toppings: [beans]}
ingredients:
  - 1 kg potato
  - 220 g kidney_beans
  - 4 tbsp palm_oil
  - 1 onion
  - 0.5 scotch_bonnet optional
  - salt
steps:
  - fr: Changez l’eau des haricots, faites-les bouillir fort 10 min, puis laissez-les cuire 1 h à petits bouillons, jusqu’à ce qu’ils s’écrasent sous le doigt.
    en: Drain the beans, cover with fresh water and boil hard for 10 min, then simmer for 1 h, until they squash under a finger.
  - fr: Pendant ce temps, épluchez les pommes de terre et cuisez-les 25 min à l’eau salée, de façon qu’elles soient prêtes en même temps que les haricots.
    en: Meanwhile, peel the potatoes and boil them in salted water for 25 min, timing them to be ready with the beans.
  - fr: Chauffez l’huile de palme sans la faire fumer et attendrissez-y l’oignon et le piment hachés 5 min.
    en: Heat the palm oil without letting it smoke and soften the chopped onion and Scotch bonnet in it for 5 min.
  - fr: Pilez les pommes de terre égouttées et brûlantes, puis ajoutez les haricots égouttés et l’huile parfumée. Pilez encore un peu, en gardant des grains entiers.
    en: Pound the drained potatoes while very hot, then add the drained beans and flavoured oil. Pound a little more, leaving some beans whole.
  - fr: Rectifiez le sel et moulez en dômes dans un bol.
    en: Check the salt and mould into domes with a bowl.
