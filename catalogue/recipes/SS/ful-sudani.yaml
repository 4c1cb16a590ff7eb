title: {fr: Macarons foul soudani, en: Ful sudani macaroons}
summary:
  fr: Petites meringues aux arachides grillées, grignotées avec le thé de l’après-midi.
  en: Small roasted peanut meringues, nibbled with afternoon tea.
type: dessert
servings: 8
minutes: 40
frequency: sometimes
keeps: 5
art: {vessel: basket, plating: pile, toppings: [biscuit tan, peanut]}
ingredients:
  - 200 g roasted_peanuts | non salées | unsalted
  - 2 egg | blancs seuls | whites only
  - 130 g icing_sugar
  - 0.5 tsp vanilla_extract
steps:
  - fr: Frottez les arachides pour ôter leur peau et pilez-les en gros sable.
    en: Rub the skins off the peanuts and pound them to coarse sand.
  - fr: Montez les blancs d’œufs, serrez-les avec le sucre glace, puis ajoutez la vanille et les arachides.
    en: Whip the egg whites, stiffen with the icing sugar, then fold in the vanilla and peanuts.
  - fr: Déposez de petits tas sur du papier cuisson et enfournez 18 min à 170 °C (four préchauffé), jusqu’à ce qu’ils soient secs au toucher.
    en: Drop small heaps on baking paper and bake in a preheated oven at 170 °C for 18 min, until dry to the touch.
