title: {fr: Thé de Timimoun, en: Timimoun tea}
aliases: [atay sahraoui, thé saharien, شاي صحراوي, أتاي]
summary:
  fr: Thé vert bouilli longuement et coiffé de mousse, versé à la veillée dans les oasis du Gourara.
  en: Long-boiled green tea with a head of foam, poured in the evening in the Gourara oases.
type: drink
servings: 4
minutes: 25
frequency: regional
keeps: 0
art: {vessel: cup, plating: pool, sauce: frothy caramel, toppings: [mint]}
ingredients:
  - 2 tbsp green_tea
  - 500 ml water
  - 50 g sugar
  - 0.5 bunch mint
steps:
  - fr: Rincez le thé vert gunpowder d’un trait d’eau bouillante, puis laissez-le frémir 15 min avec l’eau dans une théière en métal.
    en: Rinse the green tea with a dash of boiling water, then simmer it with the water in a metal teapot for 15 min.
  - fr: Transvasez-le sur la menthe et le sucre dans un second récipient.
    en: Decant it onto the mint and sugar in a second pot.
  - fr: Faites-le passer de haut d’un récipient à l’autre jusqu’à obtenir une mousse dense, garnissez-en les verres et versez le thé réchauffé.
    en: Pour it from a height between the pots until densely foamy, share the foam between glasses and add the reheated tea.
