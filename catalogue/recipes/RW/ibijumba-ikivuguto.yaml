title: {fr: Patates douces et ikivuguto, en: Sweet potatoes with ikivuguto}
aliases: [ibijumba n’amata, ikivuguto]
summary:
  fr: Patates douces chaudes et grand gobelet de lait caillé, le matin des familles qui ont une vache.
  en: Hot sweet potatoes and a tall mug of soured milk, the morning meal of families with a cow.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
keeps: 2
same_as: ke-ngwaci
art: {vessel: enamel, plating: beside, base: tubers cream, sauce: creamy white}
ingredients:
  - 900 g sweet_potato
  - 400 ml water
  - 800 ml soured_milk | ikivuguto | ikivuguto
steps:
  - fr: Épluchez les patates douces et coupez-les en rondelles de deux doigts, pour qu’elles cuisent vite.
    en: Peel the sweet potatoes and cut them into rounds two fingers thick, so that they cook quickly.
  - fr: Faites-les bouillir 18 min à couvert dans l’eau, puis égouttez-les.
    en: Boil them in the water with the lid on for 18 min, then drain.
  - fr: Agitez le lait caillé pour le rendre lisse et buvez-le en mangeant.
    en: Shake the soured milk until smooth and drink it as you eat.
