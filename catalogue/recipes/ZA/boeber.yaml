title: {fr: Boeber, en: Boeber}
summary:
  fr: Lait chaud aux vermicelles, à la cardamome et à la rose, servi au Cap la quinzième nuit du ramadan.
  en: Hot milk with vermicelli, cardamom and rose, served at the Cape on the fifteenth night of Ramadan.
type: dessert
servings: 6
minutes: 50
frequency: regional
occasions: [iftar]
keeps: 2
art: {vessel: cup, plating: pool, sauce: creamy cream, toppings: [almond, raisin, cinnamon]}
ingredients:
  - 1.2 l milk
  - 60 g vermicelli
  - 35 g tapioca | ou sagou | or sago
  - 30 g butter
  - 4 cardamom | gousses | pods
  - 1 cinnamon_stick
  - 80 g sugar
  - 40 g raisins
  - 2 tsp rose_water
  - 25 g almonds optional | effilées | flaked
steps:
  - fr: Faites tremper le tapioca 20 min dans un peu d’eau.
    en: Soak the tapioca in a little water for 20 min.
  - fr: Roussissez les vermicelles brisés 3 min dans le beurre avec la cardamome et la cannelle.
    en: Toast the broken vermicelli in the butter for 3 min with the cardamom and cinnamon stick.
  - fr: Ajoutez le lait, le tapioca et les raisins secs et remuez 18 min à feu doux, jusqu’à ce que les perles soient translucides.
    en: Add the milk, tapioca and raisins and stir over low heat for 18 min, until the pearls are translucent.
  - fr: Terminez par le sucre et l’eau de rose et servez en tasses, parsemé d’amandes.
    en: Finish with the sugar and rose water and serve in cups, strewn with the almonds.
