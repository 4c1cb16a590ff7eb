title: {fr: Alkaki, en: Alkaki}
summary:
  fr: Torsades de blé frites et gorgées de sirop, qui accompagnent la mariée haoussa dans sa nouvelle maison.
  en: Fried wheat twists soaked in syrup, sent with a Hausa bride to her new home.
type: dessert
servings: 8
minutes: 185
festive: true
frequency: regional
occasions: [eid_fitr, ceremony]
keeps: 7
art: {vessel: enamel, plating: pile, toppings: [twist caramel], finish: syrup}
ingredients:
  - 400 g wholemeal_flour | grossière | coarse
  - 100 ml soured_milk
  - 0.5 tsp dried_yeast
  - 40 g ghee
  - 220 g sugar
  - 3 tbsp honey
  - 0.5 lemon
  - 700 ml vegetable_oil for_frying
steps:
  - fr: Travaillez la farine complète, la levure, le ghee et le lait caillé avec le peu d’eau qu’il faut pour une pâte dure. Laissez reposer 2 h à couvert.
    en: Work the wholemeal flour, yeast, ghee and soured milk with as little water as makes a hard dough. Leave, covered, for 2 h.
  - fr: Faites bouillir le sucre 10 min avec la moitié de son volume d’eau et le jus du citron, puis ajoutez le miel.
    en: Boil the sugar for 10 min with half its volume of water and the lemon juice, then add the honey.
  - fr: Pilez ou pétrissez la pâte pour l’assouplir, roulez-la en cordons, pliez-les et torsadez-les.
    en: Pound or knead the dough to make it pliable, roll it into cords, fold them and twist.
  - fr: Faites frire 7 min par fournée dans l’huile à 160 °C, puis baignez les alkaki brûlants 3 min dans le sirop et égouttez-les.
    en: Fry in the oil at 160 °C for 7 min per batch, then bathe the hot alkaki in the syrup for 3 min and drain.
