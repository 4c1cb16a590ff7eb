title: {fr: Xiguinha, en: Xiguinha}
aliases: [chiguinha, xiguinha de mandioca]
summary:
  fr: Manioc et feuilles liés à l’arachide et au coco, le plat unique d’Inhambane et de Gaza, bon chaud ou froid.
  en: Cassava and leaves bound with peanut and coconut, the one-pot dish of Inhambane and Gaza, good hot or cold.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: everyday
keeps: 2
art: {vessel: calabash, plating: crown, base: mash cream, toppings: [cassava, leaves]}
ingredients:
  - 900 g cassava
  - 150 g cowpea_leaves | à défaut de cacana | in place of cacana
  - 110 g peanut_flour
  - 200 ml coconut_milk
  - 300 ml water
  - salt
steps:
  - fr: Coupez en dés le manioc pelé et privé de sa fibre, faites-le bouillir 22 min et égouttez-le.
    en: Dice the peeled, cored cassava, boil it for 22 min and drain.
  - fr: Couvrez-le des feuilles de niébé hachées, de la poudre d’arachide, du lait de coco et de l’eau salée.
    en: Cover it with the chopped cowpea leaves, ground peanuts, coconut milk and salted water.
  - fr: Laissez cuire 20 min à feu doux sans y toucher.
    en: Cook for 20 min over low heat without touching it.
  - fr: Brassez enfin à la cuillère de bois, jusqu’à ce que tout se tienne en une masse épaisse.
    en: Finally churn with a wooden spoon until everything holds in a thick mass.
