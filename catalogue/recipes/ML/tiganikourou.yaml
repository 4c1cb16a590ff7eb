title: {fr: Tiganikourou, en: Tiganikuru}
aliases: [tiganinkuru, pois de terre, voandzou]
summary:
  fr: Pois de terre longuement bouillis puis sautés à l’oignon, un repas nourrissant d’après les récoltes.
  en: Bambara beans boiled long and then tossed with onion, a sustaining meal after the harvest.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: sometimes
keeps: 3
freezes: true
same_as: bf-souma
advance:
  hours: 12
  fr: Mettez les pois de terre à tremper dans beaucoup d’eau.
  en: Put the bambara beans to soak in plenty of water.
art: {vessel: calabash, plating: crown, base: beans caramel, toppings: [onion caramel, chilli]}
ingredients:
  - 380 g bambara_beans
  - 2 onion | hachés | chopped
  - 2 tbsp vegetable_oil
  - 1 tomato | hachée | chopped
  - 0.5 tsp chilli_powder optional
  - salt
steps:
  - fr: Égouttez les pois de terre, couvrez-les d’eau fraîche et faites-les bouillir fort 10 min, puis doucement 1 h 25, jusqu’à ce qu’ils soient farineux.
    en: Drain the bambara beans, cover with fresh water and boil hard for 10 min, then gently for 1 h 25, until floury inside.
  - fr: Faites dorer les oignons 8 min dans l’huile avec la tomate et le piment.
    en: Brown the onions in the oil for 8 min with the tomato and chilli.
  - fr: Ajoutez les pois, un peu de leur eau et du sel et faites sauter 5 min, pour qu’ils soient bien enrobés.
    en: Add the beans, a little of their water and salt and toss for 5 min, until well coated.
