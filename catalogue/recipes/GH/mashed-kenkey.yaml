title: {fr: Kenkey glacé, en: Iced kenkey}
aliases: [mashke, mashed kenkey]
summary:
  fr: Kenkey fante mixé avec du lait et de la glace, un petit-déjeuner à boire, aigre-doux.
  en: Fante kenkey blended with milk and ice, a sweet-sour breakfast to drink.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
goes_with: [za-sliced-bread]
art: {vessel: glass, plating: pool, sauce: creamy beige, toppings: [ice]}
ingredients:
  - 2 kenkey | fante | Fante
  - 650 ml water
  - 200 ml evaporated_milk
  - 55 g sugar
  - 8 ice | en cubes | cubes
steps:
  - fr: Ôtez les feuilles du kenkey, parez sa surface tachée et émiettez-le.
    en: Take the leaves off the kenkey, pare away its stained surface and crumble it.
  - fr: Mixez-le 1 min avec l’eau et le sucre, jusqu’à ce qu’il ne reste aucun morceau.
    en: Blend with the water and sugar for 1 min, until no lumps remain.
  - fr: Versez sur les glaçons et complétez de lait concentré non sucré.
    en: Pour over the ice and top up with the evaporated milk.
