title: {fr: Sagou, en: Sagoo}
aliases: [payasam mauricien]
summary:
  fr: Perles au lait et à la cardamome, servies tièdes à la fin des repas tamouls.
  en: Pearls in cardamom milk, served warm at the end of Tamil meals.
type: dessert
servings: 6
minutes: 35
frequency: sometimes
occasions: [ceremony]
keeps: 2
art: {vessel: clay, plating: pool, sauce: creamy cream, toppings: [raisin, almond]}
ingredients:
  - 110 g tapioca
  - 1 tbsp ghee
  - 500 ml water
  - 500 ml milk
  - 80 g sugar
  - 5 cardamom | gousses écrasées | pods, crushed
  - 30 g raisins
  - 20 g almonds optional | effilées | flaked
steps:
  - fr: Remuez les perles de tapioca 2 min dans le ghee, ajoutez l’eau et la cardamome et cuisez 18 min, jusqu’à ce qu’elles soient translucides.
    en: Stir the tapioca pearls in the ghee for 2 min, add the water and cardamom and cook for 18 min, until translucent.
  - fr: Versez le lait, le sucre et les raisins secs et laissez frémir 8 min.
    en: Add the milk, sugar and raisins and simmer for 8 min.
  - fr: Servez encore coulant, sous les amandes.
    en: Serve while still pourable, under the almonds.
