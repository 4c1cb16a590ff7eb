title: {fr: Fraises de Ouagadougou au citron, en: Ouagadougou strawberries with lime}
summary:
  fr: Les fraises des jardins maraîchers de la capitale, servies au sucre de janvier à mars.
  en: Strawberries from the capital’s market gardens, served with sugar from January to March.
type: dessert
servings: 4
minutes: 30
art: {vessel: bowl, plating: pile, toppings: [fruit_cubes red, mint, lime], finish: sugar}
ingredients:
  - 500 g strawberry
  - 3 tbsp sugar
  - 1 lime
  - 2 sprig mint
steps:
  - fr: Lavez les fraises dans plusieurs eaux avant de les équeuter, puis coupez-les en deux.
    en: Wash the strawberries in several changes of water before hulling, then halve them.
  - fr: Écrasez les plus mûres avec le sucre et le jus de citron vert et roulez les autres dans ce sirop.
    en: Crush the ripest with the sugar and lime juice and roll the others in this syrup.
  - fr: Laissez macérer 20 min au frais et ajoutez la menthe déchirée.
    en: Leave to steep in the fridge for 20 min and add the torn mint.
