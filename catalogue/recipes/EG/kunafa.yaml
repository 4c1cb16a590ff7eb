title: {fr: Kounafa à la crème, en: Kunafa with cream}
aliases: [konafa bel eshta, knafeh, كنافة بالقشطة, كنافة]
summary:
  fr: Cheveux d’ange croustillants autour d’une crème blanche, le dessert attendu des nuits de ramadan.
  en: Crisp pastry threads around a white cream, the long-awaited sweet of Ramadan nights.
type: dessert
servings: 10
minutes: 85
festive: true
frequency: sometimes
occasions: [iftar]
keeps: 2
art: {vessel: enamel, plating: pool, base: cake orange, toppings: [almond light_green], finish: syrup}
ingredients:
  - 400 g kataifi
  - 150 g ghee | fondu | melted
  - 400 ml milk
  - 200 ml cream
  - 40 g cornflour
  - 280 g sugar
  - 180 ml water
  - 0.5 lime
  - 30 g pistachios optional | hachées | chopped
steps:
  - fr: Laissez bouillir le sucre, l’eau et le jus de citron vert 8 min, puis mettez ce sirop à refroidir.
    en: Boil the sugar, water and lime juice for 8 min, then put this syrup aside to cool.
  - fr: Épaississez le lait et la crème avec la fécule, 5 min à feu moyen, au fouet.
    en: Thicken the milk and cream with the cornflour, whisking over medium heat for 5 min.
  - fr: Effilochez la pâte kadaïf dans le ghee. Tassez-en la moitié dans un moule, étalez la crème sans toucher le bord et couvrez du reste.
    en: Tease the kataifi apart in the ghee. Press half into a tin, spread the cream short of the edge and cover with the rest.
  - fr: Enfournez 40 min à 190 °C (four préchauffé), jusqu’à obtenir un roux uniforme.
    en: Bake in a preheated oven at 190 °C for 40 min, until evenly russet.
  - fr: Arrosez de sirop, retournez au bout de 10 min et parsemez de pistaches.
    en: Douse with the syrup, turn out after 10 min and scatter with the pistachios.
