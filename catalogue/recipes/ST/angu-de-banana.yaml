title: {fr: Angu de banana, en: Angu de banana}
aliases: [angú]
summary:
  fr: Bananes vertes pilées en boules souples, l’accompagnement traditionnel du calulu.
  en: Green bananas pounded into supple balls, the traditional partner of calulu.
type: side
servings: 4
minutes: 45
frequency: sometimes
keeps: 1
art: {vessel: calabash, plating: beside, base: ball beige}
ingredients:
  - 9 green_banana
  - 0.5 tsp salt
steps:
  - fr: Lavez les bananes vertes et cuisez-les entières 25 min à l’eau, jusqu’à ce que leur peau noircisse et éclate.
    en: Wash the green bananas and boil them whole for 25 min, until their skins darken and burst.
  - fr: Pelez-les sans attendre et pilez-les 10 min avec le sel, en ajoutant de l’eau chaude par gouttes.
    en: Peel at once and pound for 10 min with the salt, adding hot water by drops.
  - fr: Lorsque la pâte s’étire, divisez-la en boules avec une soucoupe mouillée.
    en: When the paste stretches, divide it into balls with a wet saucer.
