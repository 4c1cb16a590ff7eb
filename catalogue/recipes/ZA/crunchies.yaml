title: {fr: Crunchies, en: Crunchies}
aliases: [hawermoutkoekies]
summary:
  fr: Carrés croquants d’avoine et de coco, glissés dans les boîtes à goûter depuis des générations.
  en: Crisp oat and coconut squares, slipped into lunchboxes for generations.
type: snack
servings: 8
minutes: 55
frequency: sometimes
keeps: 7
freezes: true
art: {vessel: board, plating: pile, toppings: [square caramel]}
ingredients:
  - 150 g oats
  - 100 g wheat_flour
  - 60 g desiccated_coconut
  - 110 g brown_sugar
  - 130 g butter
  - 2 tbsp golden_syrup
  - 0.75 tsp bicarbonate
steps:
  - fr: Faites fondre le beurre, le sucre roux et le sirop doré, puis jetez-y le bicarbonate, qui mousse.
    en: Melt the butter, brown sugar and golden syrup, then throw in the bicarbonate, which foams.
  - fr: Versez sur les flocons d’avoine, la farine et la noix de coco râpée et tassez dans un moule plat, sur un doigt d’épaisseur.
    en: Pour onto the oats, flour and desiccated coconut and press into a shallow tin, a finger thick.
  - fr: Cuisez 25 min au four préchauffé à 160 °C, tracez les carrés à chaud et laissez durcir 20 min dans le moule.
    en: Bake in a preheated oven at 160 °C for 25 min, mark into squares while hot and leave to harden in the tin for 20 min.
