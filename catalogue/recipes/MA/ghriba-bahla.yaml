title: {fr: Ghriba bahla, en: Ghriba bahla}
aliases: [ghoriba bahla, غريبة البهلة]
summary:
  fr: Sablés craquelés au sésame qui s’effritent dans la bouche, servis avec le thé de l’après-midi.
  en: Cracked sesame shortbreads that crumble in the mouth, served with afternoon tea.
type: dessert
servings: 10
minutes: 50
frequency: sometimes
occasions: [eid_fitr]
keeps: 7
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: pile, toppings: [biscuit gold], finish: sesame}
ingredients:
  - 340 g wheat_flour
  - 100 g sugar
  - 90 g butter | mou | soft
  - 80 ml vegetable_oil
  - 50 g sesame_seeds | grillées | toasted
  - 1.5 tsp baking_powder
  - 1 pinch salt
steps:
  - fr: Crémez le beurre, l’huile, le sucre et le sel, puis ajoutez le sésame, la farine et la levure chimique.
    en: Cream the butter, oil, sugar and salt, then add the sesame, flour and baking powder.
  - fr: "Écrasez la pâte sous la paume 8 min : elle doit rester friable et tenir seulement quand on la serre."
    en: Smear the dough under your palm for 8 min; it should stay crumbly and hold only when squeezed.
  - fr: Pressez de petits palets bombés et rangez-les sur une plaque.
    en: Press small domed discs and set them on a tray.
  - fr: Cuisez 8 min tout en bas du four préchauffé à 180 °C pour qu’ils craquellent, puis 10 min en haut. Laissez refroidir avant d’y toucher.
    en: Bake in a preheated oven at 180 °C for 8 min on the lowest shelf so that they crack, then 10 min at the top. Cool before touching.
