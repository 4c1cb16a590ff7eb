title: {fr: Umngqusho, en: Umngqusho}
aliases: [samp and beans, isitambu]
summary:
  fr: Maïs concassé et haricots cuits jusqu’à devenir crémeux, le plat xhosa que préférait Mandela.
  en: Samp and sugar beans cooked until creamy, the Xhosa home dish that Mandela loved best.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 150
frequency: everyday
keeps: 3
freezes: true
advance:
  hours: 10
  fr: Faites tremper le maïs concassé et les haricots rouges dans le même saladier.
  en: Soak the samp and kidney beans in the same bowl.
art: {vessel: clay, plating: pool, base: beans cream, toppings: [beans brown, butter]}
ingredients:
  - 260 g samp
  - 160 g kidney_beans | ou haricots marbrés | or sugar beans
  - 1 onion
  - 1 potato
  - 35 g butter
  - 0.5 tsp white_pepper
  - salt
steps:
  - fr: Rincez le maïs et les haricots, couvrez-les de quatre fois leur volume d’eau et laissez bouillir à gros bouillons 10 min.
    en: Rinse the samp and beans, cover with four times their volume of water and keep at a hard boil for 10 min.
  - fr: Poursuivez 1 h 40 à feu doux, en veillant à ce qu’ils restent immergés.
    en: Continue over low heat for 1 h 40, making sure they stay submerged.
  - fr: Ajoutez l’oignon et la pomme de terre en petits dés, salez et cuisez 30 min en remuant de plus en plus souvent.
    en: Add the finely diced onion and potato, season and cook for 30 min, stirring more and more often.
  - fr: Quand le liquide est devenu une sauce épaisse, battez-y le beurre et le poivre blanc.
    en: When the liquid has become a thick sauce, beat in the butter and white pepper.
