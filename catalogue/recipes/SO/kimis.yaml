title: {fr: Kimis, en: Kimis}
aliases: [sabaayad nature, chapati]
summary:
  fr: Galettes de blé feuilletées, ici achetées toutes faites et réchauffées pour accompagner une sauce.
  en: Flaky wheat flatbreads, bought ready-made here and reheated to go with a sauce.
type: side
servings: 4
minutes: 10
frequency: everyday
keeps: 1
freezes: true
art: {vessel: basket, plating: pile, toppings: [pancake gold]}
ingredients:
  - 5 chapati | ou sabaayad | or sabaayad
steps:
  - fr: Réchauffez chaque chapati 1 min sur une plaque sèche, en le retournant à mi-temps.
    en: Reheat each chapati for 1 min on a dry griddle, turning it halfway.
  - fr: Claquez-le entre vos mains pour décoller les feuillets et pliez-le en quatre.
    en: Clap it between your hands to loosen the layers and fold it in four.
