title: {fr: Biscuits de mbatata, en: Mbatata biscuits}
aliases: [mbatata cookies]
summary:
  fr: Biscuits tendres à la patate douce et à la cannelle, pour le thé de l’après-midi.
  en: Soft sweet potato and cinnamon biscuits for afternoon tea.
type: dessert
servings: 8
minutes: 55
frequency: rare
keeps: 4
freezes: true
art: {vessel: basket, plating: pile, toppings: [biscuit orange], finish: sugar}
ingredients:
  - 250 g sweet_potato
  - 60 g margarine
  - 70 g brown_sugar
  - 180 g wheat_flour
  - 2 tsp baking_powder
  - 0.5 tsp cinnamon
steps:
  - fr: Cuisez la patate douce pelée 18 min à l’eau et écrasez-la chaude avec la margarine et le sucre roux.
    en: Boil the peeled sweet potato for 18 min and mash it hot with the margarine and brown sugar.
  - fr: Quand la purée est tiède, incorporez la farine, la levure chimique et la cannelle.
    en: Once lukewarm, work in the flour, baking powder and cinnamon.
  - fr: Abaissez à 1 cm, découpez des ronds ou des cœurs et enfournez 15 min à 190 °C (four préchauffé) ; ils doivent rebondir sous le doigt.
    en: Roll 1 cm thick, cut rounds or hearts and bake in a preheated oven at 190 °C for 15 min; they should spring back when pressed.
