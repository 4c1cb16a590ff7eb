title: {fr: Bolo Polana, en: Bolo Polana}
aliases: [bolo de caju e batata]
summary:
  fr: Gâteau fondant de noix de cajou et de pomme de terre, qui porte le nom d’un quartier de Maputo et se sert aux fêtes.
  en: A moist cashew and potato cake, named after a Maputo district and brought out for celebrations.
type: dessert
servings: 12
minutes: 115
festive: true
frequency: rare
occasions: [christmas, ceremony]
keeps: 4
freezes: true
art: {vessel: plate, plating: pool, base: cake gold, toppings: [almond cream], finish: sugar}
ingredients:
  - 350 g potato
  - 250 g cashews | non salées | unsalted
  - 180 g butter | mou | soft
  - 240 g sugar
  - 5 egg
  - 50 g wheat_flour
  - 1 orange | pour le zeste | for the zest
steps:
  - fr: Cuisez les pommes de terre 20 min à l’eau et passez-les au presse-purée. Moulez les noix de cajou.
    en: Boil the potatoes for 20 min and put them through a ricer. Grind the cashews.
  - fr: Battez le beurre et le sucre, puis ajoutez les jaunes d’œufs, le zeste d’orange, la purée tiédie, les cajous et la farine.
    en: Beat the butter and sugar, then add the egg yolks, orange zest, cooled potato, cashews and flour.
  - fr: Incorporez délicatement les blancs en neige et versez dans un moule à charnière chemisé.
    en: Fold in the stiffly whisked whites and pour into a lined springform tin.
  - fr: Cuisez 50 min au four préchauffé à 175 °C, jusqu’à ce que le centre soit juste pris, et attendez 20 min pour démouler.
    en: Bake for 50 min in a preheated oven at 175 °C, until the centre is just set, and wait 20 min before unmoulding.
