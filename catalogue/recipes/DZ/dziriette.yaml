title: {fr: Dziriette, en: Dziriette}
aliases: [dziriyat, دزيريات]
summary:
  fr: Fines corolles garnies d’amande au citron et imbibées de miel, les « Algéroises » des plateaux de noces.
  en: Thin pastry cups of lemony almond soaked in honey, named after Algiers and served on wedding trays.
type: dessert
servings: 10
minutes: 125
frequency: rare
occasions: [ceremony, eid_fitr]
keeps: 7
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: pile, toppings: [biscuit yellow, almond], finish: syrup}
ingredients:
  - 200 g wheat_flour
  - 55 g butter | fondu | melted
  - 2 tbsp orange_blossom_water
  - 250 g ground_almonds
  - 100 g sugar
  - 3 egg
  - 1 lemon | zeste | zest
  - 180 g honey
  - 40 ml water
steps:
  - fr: Pétrissez la farine, le beurre, l’eau et l’eau de fleur d’oranger en une pâte souple, et laissez-la se détendre 30 min.
    en: Knead the flour, butter, water and orange blossom water into a supple dough, and let it relax for 30 min.
  - fr: Mélangez sans fouetter la poudre d’amande, le sucre, le zeste de citron et les œufs.
    en: Stir together the ground almonds, sugar, lemon zest and eggs without whisking.
  - fr: Abaissez la pâte à 1 mm, foncez de petits moules hauts et remplissez-les aux trois quarts.
    en: Roll the dough to 1 mm, line small deep moulds and fill them three quarters full.
  - fr: Faites cuire 25 min au four préchauffé à 170 °C, jusqu’à obtenir un blond léger, puis démoulez et immergez 3 min dans le miel chauffé.
    en: Bake in a preheated oven at 170 °C for 25 min, until faintly golden, then unmould and submerge in the heated honey for 3 min.
