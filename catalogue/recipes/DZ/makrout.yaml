title: {fr: Makrout el koucha, en: Makrout el koucha}
aliases: [makroud au four, maqrout, مقروط الكوشة]
summary:
  fr: Épais losanges de semoule aux dattes, cuits au four et trempés dans le miel, incontournables à l’Aïd.
  en: Thick semolina and date diamonds, baked and dipped in honey, a must at Eid.
type: dessert
servings: 12
minutes: 210
festive: true
frequency: sometimes
occasions: [eid_fitr, ceremony]
keeps: 7
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: pile, toppings: [diamond caramel, date], finish: syrup}
ingredients:
  - 500 g coarse_semolina | moyenne | medium
  - 170 g ghee | ou smen doux, fondu | or mild smen, melted
  - 60 ml orange_blossom_water
  - 120 ml water
  - 300 g date_paste
  - 1 tsp cinnamon
  - 300 g honey
steps:
  - fr: Enrobez chaque grain de semoule de ghee et laissez reposer 2 h à couvert.
    en: Coat every grain of semolina with the ghee and rest, covered, for 2 h.
  - fr: Aspergez avec l’eau et l’eau de fleur d’oranger et rassemblez sans pétrir. À part, roulez la pâte de dattes et la cannelle en cordons.
    en: Sprinkle on the water and orange blossom water and gather without kneading. Separately, roll the date paste and cinnamon into cords.
  - fr: Formez des boudins de semoule, fendez-les, logez-y un cordon et refermez. Aplatissez à 2 cm et coupez en losanges.
    en: Form semolina logs, split them, lay in a cord and close. Flatten to 2 cm and cut into diamonds.
  - fr: Enfournez 35 min à 180 °C (four préchauffé), jusqu’à ce qu’ils soient dorés dessus et dessous.
    en: Bake in a preheated oven at 180 °C for 35 min, until golden above and below.
  - fr: Baignez-les 5 min dans le miel chaud et égouttez-les.
    en: Bathe them in the hot honey for 5 min and drain.
