title: {fr: Lulas grelhadas, en: Mozambican grilled squid}
aliases: [calamars grillés]
summary:
  fr: Calamars saisis sur la braise, assaisonnés de citron et d’ail et servis avec des pommes de terre dans les restaurants de plage.
  en: Squid seared over coals, dressed with lemon and garlic and served with potatoes in beach restaurants.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: rare
keeps: 0
goes_with: [mz-salada]
art: {vessel: plate, plating: beside, base: tubers yellow, toppings: [octopus cream, lime yellow], finish: herbs}
ingredients:
  - 800 g squid | nettoyés | cleaned
  - 900 g potato
  - 4 clove garlic
  - 2 lemon
  - 1 bird_chilli optional
  - 8 sprig fresh_coriander
  - 4 tbsp olive_oil
  - salt
steps:
  - fr: Cuisez les pommes de terre en quartiers 18 min à l’eau salée.
    en: Cook the quartered potatoes for 18 min in salted water.
  - fr: Pendant ce temps, ouvrez les calamars, quadrillez-les et séchez-les. Mélangez l’huile d’olive, le jus des citrons, l’ail, le piment et la coriandre hachés.
    en: Meanwhile, open out the squid, cross-hatch and dry them. Mix the olive oil, lemon juice and chopped garlic, chilli and coriander.
  - fr: Saisissez-les 2 min par face sur un gril brûlant, le temps qu’ils s’enroulent.
    en: Sear them for 2 min a side on a scorching grill, just until they curl up.
  - fr: Jetez calamars et pommes de terre dans la sauce et servez.
    en: Tumble squid and potatoes in the dressing and serve.
