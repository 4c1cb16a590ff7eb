title: {fr: Bianda et baguitche, en: Rice with baguitche}
aliases: [badjiki, baguiche]
summary:
  fr: Riz sous une mousse d’oseille et de gombo, avec des aubergines amères et de l’huile de palme, un repas simple, ici sans poisson.
  en: Rice under a froth of sorrel and okra, with bitter aubergine and palm oil, a plain meal, here without fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy khaki orange, toppings: [aubergine light_green]}
ingredients:
  - 320 g rice
  - 4 african_aubergine | en moitiés | halved
  - 200 g okra
  - 300 g sorrel_leaves
  - 2 bird_chilli optional
  - 3 tbsp palm_oil
  - salt
steps:
  - fr: Cuisez le riz avec les aubergines 20 min à couvert et à feu doux, dans deux fois son volume d’eau salée.
    en: Cook the rice with the aubergines for 20 min under a lid on low heat, in twice its volume of salted water.
  - fr: Pendant ce temps, faites bouillir les gombos équeutés et l’oseille 12 min, puis égouttez-les.
    en: Meanwhile, boil the trimmed okra and the sorrel for 12 min, then drain.
  - fr: Battez-les 4 min avec les piments écrasés et du sel, jusqu’à ce que la masse pâlisse et gonfle.
    en: Beat them with the crushed chillies and salt for 4 min, until the mass pales and swells.
  - fr: Servez au centre du riz, avec l’huile de palme tiédie.
    en: Serve in the middle of the rice, with the warmed palm oil.
