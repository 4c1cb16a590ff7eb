title: {fr: Tajine de bœuf aux patates douces, en: Beef and sweet potato tagine}
aliases: [tajine batata hloua, طاجين البطاطا الحلوة]
summary:
  fr: Bœuf au gingembre garni de patates douces glacées au miel et à la cannelle, un tajine sucré-salé d’hiver.
  en: Gingery beef topped with sweet potatoes glazed in honey and cinnamon, a sweet and savoury winter tagine.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 135
frequency: sometimes
keeps: 3
starch: {side: ma-pain-rond, dish: {fr: Tajine de bœuf aux patates douces, en: Beef and sweet potato tagine}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: onion gold, toppings: [potato orange, meat, raisin]}
ingredients:
  - 550 g beef | en morceaux | in pieces
  - 750 g sweet_potato | pelées, en grosses rondelles | peeled and thickly sliced
  - 2 onion | émincés | sliced
  - 50 g raisins optional
  - 1.5 tsp ground_ginger
  - 0.5 tsp turmeric
  - 0.5 tsp black_pepper
  - 1 tsp cinnamon
  - 2 tbsp honey
  - 3 tbsp olive_oil
  - 600 ml water
  - 280 g round_bread for_starch
  - salt
steps:
  - fr: Faites colorer le bœuf et les oignons 10 min dans l’huile, puis assaisonnez de gingembre, de curcuma, de poivre et de sel.
    en: Brown the beef and onions in the oil for 10 min, then season with the ginger, turmeric, pepper and salt.
  - fr: Versez l’eau et laissez mijoter 1 h 40 à couvert, jusqu’à ce que la viande se coupe à la cuillère.
    en: Pour in the water and simmer, covered, for 1 h 40, until the meat can be cut with a spoon.
  - fr: Pendant ce temps, cuisez les patates douces 12 min à la vapeur ; elles doivent rester un peu fermes.
    en: Meanwhile, steam the sweet potatoes for 12 min; they should stay slightly firm.
  - fr: Glacez-les 10 min à la poêle, à feu moyen, avec le miel, la cannelle, les raisins secs et une louche de sauce. Laissez réduire le jus de la viande à découvert en même temps.
    en: Glaze them in a frying pan over medium heat for 10 min with the honey, cinnamon, raisins and a ladle of sauce. Let the meat juices reduce, uncovered, at the same time.
  - fr: Disposez les rondelles sur le bœuf sans les briser et nappez de leur sirop.
    en: Arrange the slices over the beef without breaking them and spoon on their syrup.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
