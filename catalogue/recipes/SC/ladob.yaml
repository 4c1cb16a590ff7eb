title: {fr: Ladob banann, en: Plantain ladob}
aliases: [ladob, daube de banane]
summary:
  fr: Plantains mûrs et patate douce confits dans le lait de coco vanillé, le dessert des grands-mères.
  en: Ripe plantains and sweet potato stewed in vanilla coconut milk, the grandmothers’ dessert.
type: dessert
servings: 6
minutes: 55
frequency: sometimes
keeps: 2
art: {vessel: clay, plating: pool, sauce: creamy cream, toppings: [whole_plantain gold, cassava orange, cinnamon]}
ingredients:
  - 3 ripe_plantain
  - 1 sweet_potato
  - 1 tin coconut_milk
  - 50 g brown_sugar
  - 1 vanilla_pod
  - 1 cinnamon_stick
  - 2 pinch nutmeg
  - 150 ml water
  - 1 pinch salt
steps:
  - fr: Rangez au fond d’une cocotte la patate douce pelée et tranchée, puis les plantains épluchés et fendus.
    en: Lay the peeled, sliced sweet potato in the bottom of a pot, then the peeled, split plantains.
  - fr: Ajoutez le sucre, du sel, la muscade, la cannelle et la vanille ouverte, et couvrez du lait de coco et de l’eau.
    en: Add the sugar, salt, nutmeg, cinnamon and opened vanilla pod, and cover with the coconut milk and water.
  - fr: Faites bouillir 10 min, puis mijoter 30 min sans remuer, jusqu’à obtenir une sauce épaisse. Servez tiède ou froid.
    en: Boil for 10 min, then simmer for 30 min without stirring, until the sauce is thick. Serve warm or cold.
