title: {fr: Patates douces et avocat, en: Sweet potatoes with avocado}
aliases: [ibijumbu n’ivoka]
summary:
  fr: Patates douces bouillies et avocat salé, ce que l’on mange sur les collines avant l’école.
  en: Boiled sweet potatoes and salted avocado, what is eaten in the hills before school.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
goes_with: [rw-icyayi]
art: {vessel: leaf, plating: crown, base: tubers cream, toppings: [avocado]}
ingredients:
  - 900 g sweet_potato | petites | small
  - 2 avocado
  - salt
steps:
  - fr: Brossez les patates douces, fendez-les en long et faites-les bouillir 20 min, tout juste couvertes d’eau.
    en: Scrub the sweet potatoes, split them lengthways and boil for 20 min, only just covered with water.
  - fr: Égouttez-les et retirez la peau, qui vient toute seule.
    en: Drain them and pull off the skin, which comes away by itself.
  - fr: Coupez les avocats en quartiers, salez-les et écrasez-en un peu sur chaque bouchée.
    en: Quarter the avocados, salt them and squash a little onto each bite.
