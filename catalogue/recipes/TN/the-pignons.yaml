title: {fr: Thé aux pignons, en: Tea with pine nuts}
aliases: [tay bel bondok, تاي بالبندق]
summary:
  fr: Thé fort et sucré où flottent des pignons, siroté le soir dans les cafés de la médina.
  en: Strong sweet tea with pine nuts floating on it, sipped in medina cafés in the evening.
type: drink
servings: 4
minutes: 18
frequency: sometimes
keeps: 0
art: {vessel: cup, plating: pool, sauce: clear caramel, toppings: [peanut cream, mint]}
ingredients:
  - 1 tbsp green_tea
  - 550 ml water
  - 45 g sugar
  - 6 sprig mint
  - 30 g pine_nuts
steps:
  - fr: Rincez le thé à l’eau chaude, puis laissez-le bouillotter 10 min avec l’eau mesurée et le sucre, jusqu’à obtenir une teinte ambrée.
    en: Rinse the tea in hot water, then let it simmer for 10 min with the measured water and sugar, until amber.
  - fr: Retirez du feu et faites-y tremper la menthe 3 min.
    en: Take off the heat and steep the mint in it for 3 min.
  - fr: Filtrez dans de petits verres et couvrez la surface de pignons.
    en: Strain into small glasses and cover the surface with the pine nuts.
