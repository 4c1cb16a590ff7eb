title: {fr: Soetpatats, en: Soetpatats}
aliases: [patates douces caramélisées]
summary:
  fr: Patates douces confites au beurre et à la cannelle, servies comme légume au repas du dimanche.
  en: Sweet potatoes candied with butter and cinnamon, served as a vegetable at Sunday dinner.
type: side
servings: 6
minutes: 60
frequency: sometimes
keeps: 3
art: {vessel: pot, plating: pool, base: tubers caramel, toppings: [cinnamon], finish: syrup}
ingredients:
  - 900 g sweet_potato
  - 80 g brown_sugar
  - 40 g butter
  - 2 cinnamon_stick
  - 0.5 tsp ground_ginger
  - 120 ml water
  - 1 pinch salt
steps:
  - fr: Rangez les patates douces pelées, en rondelles épaisses, dans une cocotte, en intercalant sucre roux, beurre, cannelle, gingembre et sel.
    en: Layer the peeled, thickly sliced sweet potatoes in a heavy pot with the brown sugar, butter, cinnamon sticks, ginger and salt.
  - fr: Ajoutez l’eau, couvrez et laissez 35 min à feu doux, sans remuer, en secouant parfois la cocotte.
    en: Add the water, cover and leave over low heat for 35 min, without stirring, shaking the pot now and then.
  - fr: Découvrez et faites réduire 12 min, jusqu’à ce que les tranches soient vitreuses et le sirop épais.
    en: Uncover and reduce for 12 min, until the slices are glassy and the syrup thick.
