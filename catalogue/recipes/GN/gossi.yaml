title: {fr: Gossi, en: Gossi}
aliases: [gosi, bouillie de riz au lait]
summary:
  fr: Riz du pays longuement cuit au lait, le bol chaud des matins brumeux du Fouta.
  en: Local rice cooked slowly in milk, the hot bowl of misty Fouta mornings.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 45
frequency: everyday
occasions: [suhoor, iftar]
keeps: 1
art: {vessel: calabash, plating: pool, base: porridge cream, toppings: [butter]}
ingredients:
  - 170 g parboiled_rice
  - 700 ml water
  - 600 ml milk
  - 50 g sugar
  - 2 tsp ghee
  - 1 pinch salt
steps:
  - fr: Donnez quelques coups de pilon au riz pour le briser, lavez-le et cuisez-le 20 min dans l’eau salée.
    en: Give the rice a few blows of the pestle to break it, wash it and cook in the salted water for 20 min.
  - fr: Versez le lait et poursuivez 18 min à feu doux en tournant, jusqu’à ce que la bouillie soit crémeuse.
    en: Pour in the milk and cook for another 18 min on low heat, stirring, until the porridge is creamy.
  - fr: Ajoutez le sucre et laissez le ghee fondre à la surface.
    en: Add the sugar and let the ghee melt on the surface.
