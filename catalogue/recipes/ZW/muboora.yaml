title: {fr: Muboora, en: Muboora}
aliases: [ibhobola]
summary:
  fr: Feuilles et jeunes fruits de courge à la crème, le plaisir des premières pluies, avec un sadza de mil.
  en: Pumpkin leaves and baby squash with cream, the joy of the first rains, with millet sadza.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: everyday
keeps: 1
starch: {side: zw-sadza-remhunga, dish: {fr: Muboora, en: Muboora}, alternatives: [zw-sadza]}
art: {vessel: enamel, plating: beside, base: ball grey, sauce: leafy green cream, toppings: [courgette]}
ingredients:
  - 500 g pumpkin_leaves
  - 1 courgette | en dés | diced
  - 200 ml water
  - 1 l water for_starch | pour le sadza | for the sadza
  - 1 pinch bicarbonate
  - 2 tomato | hachées | chopped
  - 100 ml cream
  - 320 g millet_flour for_starch
  - salt
steps:
  - fr: Cassez la tige des feuilles de courge et tirez pour ôter les fils piquants, puis déchirez-les.
    en: Snap the stalks of the pumpkin leaves and pull to strip off the prickly strings, then tear them up.
  - fr: Cuisez-les 8 min avec la courgette et le bicarbonate dans l’eau.
    en: Cook them for 8 min with the courgette and bicarbonate in the water.
  - fr: Ajoutez les tomates, la crème et du sel, et laissez fondre 8 min.
    en: Add the tomatoes, cream and salt, and let them cook down together for 8 min.
  - fr: Versez la farine de mil en pluie dans l’eau frémissante et tournez 14 min, jusqu’à ce que la cuillère y tienne droite.
    en: Sprinkle the millet flour into the simmering water and stir for 14 min, until the spoon stands upright.
    for_starch: true
