title: {fr: Moukhbaza, en: Mukhbaza}
aliases: [mokhbaza, مخبازة]
summary:
  fr: Bananes mûres écrasées avec une galette chaude, du ghee et du miel, une douceur de l’est du Soudan.
  en: Ripe bananas mashed with hot flatbread, ghee and honey, a sweet from eastern Sudan.
type: dessert
servings: 4
minutes: 40
frequency: regional
keeps: 0
same_as: dj-fatta-banane
art: {vessel: clay, plating: pool, base: mash cream, toppings: [banana], finish: syrup}
ingredients:
  - 180 g wheat_flour
  - 110 ml water
  - 4 banana | très mûres | very ripe
  - 2 tbsp ghee
  - 2 tbsp honey
  - 1 pinch salt
steps:
  - fr: Pétrissez la farine, l’eau et le sel, et laissez reposer la pâte 15 min.
    en: Knead the flour, water and salt, and let the dough rest for 15 min.
  - fr: Étalez des galettes fines et faites-les cloquer 2 min par face sur une poêle brûlante.
    en: Roll thin rounds and blister them in a scorching pan for 2 min a side.
  - fr: Hachez-les aussitôt et écrasez-les avec les bananes.
    en: Chop them at once and mash with the bananas.
  - fr: Lissez dans un plat et arrosez de ghee chaud et de miel.
    en: Smooth into a dish and pour on the hot ghee and the honey.
