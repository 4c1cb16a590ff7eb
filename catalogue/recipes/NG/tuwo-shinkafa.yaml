title: {fr: Tuwo shinkafa, en: Tuwo shinkafa}
aliases: [tuwon shinkafa, rice swallow]
summary:
  fr: Riz cuit jusqu’à se défaire puis écrasé en pâte, la base des sauces haoussa du Nord.
  en: Rice cooked until it collapses and mashed to a swallow, the base for the Hausa soups of the North.
type: side
servings: 4
minutes: 45
frequency: everyday
keeps: 1
art: {vessel: calabash, plating: beside, base: ball white}
ingredients:
  - 360 g short_grain_rice | non étuvé | not parboiled
  - 1.2 l water
steps:
  - fr: "Lavez le riz, couvrez-le de l’eau et laissez-le bouillir doucement 30 min : un grain doit fondre entre les doigts."
    en: "Wash the rice, cover it with the water and let it boil gently for 30 min: a grain should melt between your fingers."
  - fr: Écrasez-le 5 min contre la marmite avec un bâton, couvrez et laissez encore 5 min sur feu très doux.
    en: Mash it against the pot with a stick for 5 min, cover and leave on very low heat for another 5 min.
  - fr: Prélevez le tuwo avec un petit bol mouillé et retournez chaque portion sur un plat.
    en: Scoop out the tuwo with a small wet bowl and turn each portion out onto a dish.
