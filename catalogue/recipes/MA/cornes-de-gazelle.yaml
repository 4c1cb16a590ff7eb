title: {fr: Cornes de gazelle, en: Gazelle horns}
aliases: [kaab el ghazal, kaab ghzal, كعب الغزال]
summary:
  fr: Croissants de pâte d’amande sous une pâte diaphane, le gâteau le plus raffiné du plateau de thé.
  en: Crescents of almond paste in see-through pastry, the finest thing on the tea tray.
type: dessert
servings: 10
minutes: 230
festive: true
frequency: sometimes
occasions: [eid_fitr, ceremony]
keeps: 7
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: clay, plating: pile, toppings: [turnover cream, almond]}
ingredients:
  - 330 g ground_almonds
  - 160 g sugar
  - 5 tbsp orange_blossom_water
  - 70 g butter | fondu | melted
  - 2 pinch cinnamon
  - 200 g wheat_flour
  - 60 ml water
  - 1 pinch salt
steps:
  - fr: Mixez la poudre d’amande, le sucre et la cannelle avec la moitié du beurre et de la fleur d’oranger. Roulez en fuseaux longs comme le petit doigt.
    en: Process the ground almonds, sugar and cinnamon with half the butter and orange blossom water. Roll into spindles the length of your little finger.
  - fr: Pétrissez 15 min la farine, le sel, l’eau et le reste de beurre et de fleur d’oranger. Laissez reposer 30 min à couvert.
    en: Knead the flour, salt, water and the remaining butter and orange blossom water for 15 min. Leave, covered, for 30 min.
  - fr: Étirez la pâte jusqu’à voir au travers, repliez-la sur chaque fuseau, pincez une crête en le courbant et découpez au ras.
    en: Stretch the dough until you can see through it, fold it over each spindle, pinch up a ridge while curving it and trim close.
  - fr: Laissez sécher 1 h 30, piquez à l’aiguille et cuisez 12 min au four préchauffé à 180 °C ; elles doivent à peine blondir.
    en: Leave to dry for 1 h 30, prick with a needle and bake in a preheated oven at 180 °C for 12 min; they should barely colour.
