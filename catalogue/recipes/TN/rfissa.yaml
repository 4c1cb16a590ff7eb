title: {fr: Rfissa aux dattes, en: Tunisian date rfissa}
aliases: [rfissa tunisienne, رفيسة]
summary:
  fr: Fines galettes de semoule à l’huile d’olive, coupées menu, arrosées de sirop et mêlées de dattes, une douceur servie tiède au début des moissons.
  en: Thin olive oil and semolina flatbreads, cut small, moistened with syrup and mixed with dates, a sweet dish served warm at the start of the harvest.
type: dessert
servings: 6
minutes: 70
frequency: regional
keeps: 3
goes_with: [ma-lben]
art: {vessel: clay, plating: crown, base: couscous gold, toppings: [date], finish: syrup}
ingredients:
  - 300 g fine_semolina
  - 4 tbsp olive_oil
  - 320 ml water
  - 100 g sugar
  - 1 tbsp rose_water
  - 200 g dates | moelleuses, dénoyautées | soft, stoned
  - 2 pinch salt
steps:
  - fr: Frottez la semoule avec l’huile et le sel, ajoutez la moitié de l’eau et pétrissez 8 min. Laissez reposer 20 min à couvert.
    en: Rub the semolina with the oil and salt, add half the water and knead for 8 min. Rest, covered, for 20 min.
  - fr: Pendant ce temps, faites bouillir le sucre 5 min avec le reste d’eau, parfumez d’eau de rose et coupez les dattes en lamelles.
    en: Meanwhile, boil the sugar with the remaining water for 5 min, add the rose water and cut the dates into slivers.
  - fr: Abaissez la pâte en galettes de 2 mm d’épaisseur et cuisez-les 2 min par face dans une poêle sèche, à feu moyen, jusqu’à ce qu’elles soient tachetées.
    en: Roll the dough into rounds 2 mm thick and cook in a dry pan over medium heat for 2 min a side, until speckled.
  - fr: Coupez-les encore chaudes en tout petits morceaux, mêlez-y les dattes et arrosez du sirop chaud. Laissez reposer 10 min à couvert et servez tiède.
    en: Cut them into very small pieces while hot, mix in the dates and pour on the hot syrup. Leave, covered, for 10 min and serve warm.
