title: {fr: Mucapata, en: Mucapata}
aliases: [mukapata]
summary:
  fr: Riz et haricots soroco fondus ensemble dans le lait de coco, le plat de marmite en terre de la Zambézie.
  en: Rice and mung beans melted together in coconut milk, Zambézia’s clay-pot dish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: regional
keeps: 1
art: {vessel: clay, plating: pool, base: mash yellow}
ingredients:
  - 220 g mung_beans | cassés et décortiqués | split and hulled
  - 200 g rice
  - 300 ml coconut_milk
  - 950 ml water
  - salt
steps:
  - fr: Lavez les haricots mungo et faites-les bouillir 18 min dans l’eau, en écumant.
    en: Wash the mung beans and boil them in the water for 18 min, skimming.
  - fr: Ajoutez le riz et du sel, et cuisez 15 min à couvert.
    en: Add the rice and salt and cook covered for 15 min.
  - fr: Versez le lait de coco et laissez-le s’absorber 15 min à feu très doux.
    en: Pour in the coconut milk and let it be absorbed for 15 min over very low heat.
  - fr: Battez en purée grossière et laissez raffermir 10 min avant de servir à la cuillère.
    en: Beat to a rough mash and let it firm up for 10 min before spooning out.
