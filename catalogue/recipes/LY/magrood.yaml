title: {fr: Magroud au four, en: Baked magrood}
aliases: [magrood, maqrud, مقروض]
summary:
  fr: Gâteaux de semoule et de dattes cuits au four et abreuvés de sirop, incontournables de l’Aïd libyen.
  en: Semolina and date cakes, baked and drenched in syrup, a must at a Libyan Eid.
type: dessert
servings: 12
minutes: 165
festive: true
frequency: sometimes
occasions: [eid_fitr, ceremony]
keeps: 7
freezes: true
goes_with: [ly-shahi-cacahuetes]
same_as: dz-makrout
art: {vessel: enamel, plating: pile, toppings: [diamond caramel], finish: sesame}
ingredients:
  - 380 g coarse_semolina
  - 130 g wheat_flour
  - 170 ml vegetable_oil
  - 1 tsp baking_powder
  - 320 g date_paste
  - 1 tsp cinnamon
  - 280 g sugar
  - 2 tbsp orange_blossom_water
  - 380 ml water
  - 40 g sesame_seeds | grillées | toasted
steps:
  - fr: Frottez semoule, farine et levure chimique avec l’huile. Laissez 45 min, puis humectez d’un tiers de l’eau pour former une pâte.
    en: Rub the semolina, flour and baking powder with the oil. Leave for 45 min, then moisten with a third of the water to form a dough.
  - fr: Pendant ce temps, cuisez le sucre 15 min dans le reste d’eau, ajoutez la fleur d’oranger et laissez refroidir.
    en: Meanwhile, cook the sugar in the remaining water for 15 min, add the orange blossom water and cool.
  - fr: Creusez une rigole dans de gros boudins de pâte, logez-y la pâte de dattes pétrie avec la cannelle et la moitié du sésame, refermez et tranchez en biais.
    en: Make a channel along thick logs of dough, lay in the date paste kneaded with the cinnamon and half the sesame, close up and slice diagonally.
  - fr: Cuisez 35 min au four préchauffé à 190 °C. Versez le sirop froid sur les gâteaux dorés, laissez-les s’imbiber 40 min en les retournant et parsemez du reste de sésame.
    en: Bake in a preheated oven at 190 °C for 35 min. Pour the cold syrup over the golden cakes, let them soak for 40 min, turning them, and sprinkle with the remaining sesame.
