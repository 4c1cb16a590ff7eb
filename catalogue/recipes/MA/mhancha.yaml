title: {fr: M’hancha, en: M’hancha}
aliases: [mhencha, serpent aux amandes, محنشة]
summary:
  fr: Long rouleau d’amandes lové en serpent et lustré de miel, dont chaque invité casse un morceau.
  en: A long almond roll coiled like a snake and glazed with honey, from which each guest breaks a piece.
type: dessert
servings: 10
minutes: 70
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 4
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: pool, base: pie caramel, toppings: [almond], finish: syrup}
ingredients:
  - 8 brick_pastry
  - 350 g ground_almonds
  - 140 g sugar
  - 3 tbsp orange_blossom_water
  - 1 tsp cinnamon
  - 80 g butter | fondu | melted
  - 1 egg | battu | beaten
  - 100 g honey
steps:
  - fr: Malaxez la poudre d’amande avec le sucre, la cannelle, la fleur d’oranger et la moitié du beurre. Façonnez des cordons gros comme le pouce.
    en: Knead the ground almonds with the sugar, cinnamon, orange blossom water and half the butter. Shape into thumb-thick ropes.
  - fr: Alignez les feuilles de brick en les faisant se chevaucher, beurrez-les, posez les cordons bout à bout et roulez souplement.
    en: Lay the brick pastry sheets in an overlapping row, butter them, set the ropes end to end and roll up loosely.
  - fr: Enroulez ce tube en spirale sur une plaque, en collant les tours à l’œuf, et dorez le dessus.
    en: Coil the tube into a spiral on a tray, gluing the turns with egg, and glaze the top.
  - fr: Cuisez 28 min au four préchauffé à 180 °C. Quand elle est bien blonde, arrosez-la du miel chaud.
    en: Bake in a preheated oven at 180 °C for 28 min. When it is well coloured, pour the hot honey over it.
