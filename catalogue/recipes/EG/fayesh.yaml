title: {fr: Fayech, en: Fayesh}
aliases: [fayesh saidi, فايش]
summary:
  fr: Biscottes jaunes de Haute-Égypte, au curcuma, ici levées à la levure, à tremper dans le thé au lait.
  en: Upper Egypt’s yellow turmeric rusks, raised here with yeast, for dunking in milky tea.
type: breakfast
meals: [breakfast]
servings: 10
minutes: 220
frequency: regional
keeps: 7
art: {vessel: basket, plating: pile, toppings: [bread_slice yellow], finish: sesame}
ingredients:
  - 500 g wheat_flour
  - 280 ml milk | tiède | warm
  - 80 g ghee
  - 50 g sugar
  - 1.5 tsp turmeric
  - 2 tbsp sesame_seeds
  - 1 sachet dried_yeast
  - 0.5 tsp salt
steps:
  - fr: Frottez la farine avec le ghee, le curcuma, le sésame, le sucre et le sel. Ajoutez la levure et le lait et pétrissez 10 min.
    en: Rub the flour with the ghee, turmeric, sesame, sugar and salt. Add the yeast and milk and knead for 10 min.
  - fr: Alignez des pains longs dans un moule et laissez-les doubler 1 h 30 au chaud.
    en: Line up long loaves in a tin and let them double somewhere warm for 1 h 30.
  - fr: Cuisez 28 min au four préchauffé à 180 °C, laissez refroidir 40 min et tranchez à 2 cm.
    en: Bake in a preheated oven at 180 °C for 28 min, cool for 40 min and slice 2 cm thick.
  - fr: Desséchez les tranches 40 min à 140 °C, jusqu’à ce qu’elles cassent net.
    en: Dry the slices at 140 °C for 40 min, until they snap cleanly.
