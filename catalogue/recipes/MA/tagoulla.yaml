title: {fr: Tagoulla, en: Tagoulla}
aliases: [tagla, tarwayt, تاكلا]
summary:
  fr: Bouillie épaisse de maïs au puits d’huile d’argan, partagée à Yennayer et les matins froids dans le Souss.
  en: Thick maize porridge with a well of argan oil, shared at Yennayer and on cold Souss mornings.
type: breakfast
meals: [breakfast, dinner]
servings: 4
minutes: 55
frequency: regional
keeps: 1
goes_with: [ma-lben]
art: {vessel: clay, plating: pool, base: mash yellow, toppings: [butter, date], finish: syrup}
ingredients:
  - 280 g maize_grits
  - 1.4 l water
  - 3 tbsp argan_oil | alimentaire | culinary
  - 3 tbsp honey
  - 8 dates optional
  - 1 tsp salt
steps:
  - fr: Jetez la semoule de maïs par poignées dans l’eau bouillante salée, en remuant avec une cuillère en bois.
    en: Throw the maize grits by handfuls into the boiling salted water, stirring with a wooden spoon.
  - fr: Cuisez 45 min à feu très doux en battant souvent, jusqu’à ce que la masse quitte les parois.
    en: Cook over very low heat for 45 min, beating often, until the mass leaves the sides.
  - fr: Dressez en dôme, creusez le sommet et remplissez-le d’huile d’argan et de miel.
    en: Mound it up, hollow the top and fill with the argan oil and honey.
  - fr: Entourez de dattes et mangez du bord vers le centre, en trempant chaque bouchée.
    en: Ring with the dates and eat from the edge inwards, dipping each mouthful.
