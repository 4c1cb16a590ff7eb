title: {fr: Tamina, en: Tamina}
aliases: [taknetta, tammina, طمينة]
summary:
  fr: Semoule grillée liée au beurre et au miel, partagée à la cuillère pour une naissance ou le matin du Mouloud.
  en: Toasted semolina bound with butter and honey, shared by the spoonful after a birth or on Mawlid morning.
type: dessert
servings: 6
minutes: 20
frequency: sometimes
occasions: [ceremony]
keeps: 4
art: {vessel: plate, plating: pool, base: porridge caramel, toppings: [almond], finish: spice}
ingredients:
  - 200 g coarse_semolina
  - 90 g butter
  - 140 g honey
  - 1 tsp cinnamon
  - 20 g almonds optional | mondées | blanched
steps:
  - fr: Torréfiez la semoule 10 min à sec sur feu moyen, sans cesser de remuer, jusqu’à obtenir une couleur de sable doré.
    en: Toast the semolina in a dry pan over medium heat for 10 min, stirring constantly, until the colour of golden sand.
  - fr: Faites fondre à part le beurre et le miel, sans ébullition.
    en: Melt the butter and honey separately, without boiling.
  - fr: "Hors du feu, versez-y la semoule : le mélange doit rester coulant, car il fige en tiédissant."
    en: "Off the heat, pour in the semolina: the mixture should stay loose, as it sets on cooling."
  - fr: Lissez dans des assiettes, tracez des lignes de cannelle et piquez d’amandes.
    en: Smooth onto plates, draw lines of cinnamon and stud with the almonds.
