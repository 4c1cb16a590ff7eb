title: {fr: Gâteau à la marmite, en: Pot-baked cake}
aliases: [gâteau au sable, pot cake]
summary:
  fr: Le gâteau d’anniversaire des maisons sans four, cuit dans une marmite sur un lit de sable chaud.
  en: The birthday cake of homes without an oven, baked in a pot on a bed of hot sand.
type: dessert
servings: 8
minutes: 90
festive: true
frequency: sometimes
occasions: [christmas]
keeps: 4
freezes: true
art: {vessel: pot, plating: pool, base: cake gold}
ingredients:
  - 300 g wheat_flour
  - 180 g margarine | molle | soft
  - 170 g sugar
  - 4 egg
  - 1 orange
  - 1 sachet baking_powder
  - 0.5 tsp nutmeg
steps:
  - fr: Étalez une couche de sable propre et sec dans une grande marmite en fonte non émaillée, couvrez et chauffez 10 min.
    en: Spread a layer of clean, dry sand in a large bare cast-iron pot, cover and heat for 10 min.
  - fr: Travaillez la margarine et le sucre jusqu’à ce qu’ils blanchissent, puis ajoutez les œufs, le zeste et le jus de l’orange.
    en: Beat the margarine and sugar until pale, then add the eggs and the zest and juice of the orange.
  - fr: Incorporez la farine, la levure chimique et la muscade, et versez dans un moule chemisé.
    en: Fold in the flour, baking powder and nutmeg, and pour into a lined tin.
  - fr: Posez le moule sur le sable, fermez et cuisez 50 min à feu doux, ou dans un four préchauffé à 170 °C. Une pique doit ressortir sèche. Démoulez tiède.
    en: Set the tin on the sand, close and bake for 50 min over low heat, or in a preheated oven at 170 °C. A skewer should come out dry. Turn out while warm.
