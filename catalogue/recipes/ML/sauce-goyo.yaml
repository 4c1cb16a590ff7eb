title: {fr: Riz sauce goyo, en: Rice with goyo sauce}
aliases: [nkoyo, sauce aubergine amère]
summary:
  fr: Aubergines amères fondues à la tomate et au soumbala, une sauce maigre que les anciens apprécient à midi.
  en: Bitter aubergines melted with tomato and soumbala, a lean sauce that elders enjoy at midday.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
art: {vessel: calabash, plating: beside, base: rice, sauce: chunky orange, toppings: [aubergine light_green]}
ingredients:
  - 8 african_aubergine | en quartiers | quartered
  - 3 tbsp vegetable_oil
  - 5 shallot | émincées | sliced
  - 3 tomato | écrasées | crushed
  - 1.5 tbsp soumbala
  - 1 green_chilli
  - 300 g rice
  - salt
steps:
  - fr: Ébouillantez les aubergines 5 min et égouttez-les, pour ne garder qu’une amertume légère.
    en: Parboil the aubergines for 5 min and drain, to keep only a light bitterness.
  - fr: Faites-les revenir 7 min dans l’huile avec les échalotes.
    en: Fry them in the oil with the shallots for 7 min.
  - fr: Ajoutez les tomates, le soumbala, le piment fendu, du sel et de l’eau à mi-hauteur. Mijotez 22 min, jusqu’à ce que la chair quitte la peau.
    en: Add the tomatoes, locust beans, split chilli, salt and water to half cover. Simmer for 22 min, until the flesh slips from the skin.
  - fr: Pendant ce temps, cuisez le riz dans le double de son volume d’eau, 18 min à feu doux, pour accompagner.
    en: Meanwhile, cook the rice to go with it in double its volume of water, 18 min on low heat.
