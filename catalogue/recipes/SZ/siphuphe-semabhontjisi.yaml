title: {fr: Siphuphe semabhontjisi, en: Siphuphe semabhontjisi}
summary:
  fr: Haricots réduits en purée dense, à peine liés de maïs, que l’on mange à la cuillère.
  en: Beans worked to a dense mash with just a little maize meal, eaten with a spoon.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 125
frequency: everyday
keeps: 3
freezes: true
advance:
  hours: 8
  fr: Couvrez les haricots de beaucoup d’eau et laissez-les doubler de volume.
  en: Cover the beans with plenty of water and leave them to double in size.
art: {vessel: bowl, plating: pool, base: mash brown}
ingredients:
  - 380 g kidney_beans | ou haricots marbrés | or sugar beans
  - 1.8 l water
  - 80 g maize_flour
  - 25 g margarine
  - salt
steps:
  - fr: Jetez l’eau de trempage. Faites bouillir fortement les haricots 10 min dans l’eau fraîche, puis doucement 1 h 25, jusqu’à ce qu’ils éclatent.
    en: Pour away the soaking water. Boil the beans fiercely in the fresh water for 10 min, then gently for 1 h 25, until they burst.
  - fr: Broyez-les dans leur jus au fouet de bois ou au presse-purée.
    en: Break them down in their liquor with a wooden whisk or a masher.
  - fr: Saupoudrez de farine de maïs, salez et remuez souvent pendant 20 min à petit feu. Finissez avec la margarine.
    en: Sprinkle with the maize flour, season and stir often for 20 min on a low flame. Finish with the margarine.
