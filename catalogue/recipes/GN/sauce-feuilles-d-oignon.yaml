title: {fr: Sauce feuilles d’oignon, en: Onion leaf sauce}
summary:
  fr: Une brassée de fanes d’oignon fondues à l’arachide, la sauce de la saison maraîchère en Haute-Guinée.
  en: An armful of onion tops melted with peanuts, the sauce of the market-garden season in Upper Guinea.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy light_green, toppings: [onion]}
ingredients:
  - 4 bunch spring_onion
  - 2 tbsp vegetable_oil
  - 2 tomato | écrasées | crushed
  - 80 g peanut_flour
  - 1 tbsp soumbala
  - 2 pinch chilli_powder
  - 300 g parboiled_rice
  - salt
steps:
  - fr: Coupez les oignons verts en fins anneaux, fanes comprises, et faites-les réduire de moitié dans l’huile, 6 min à feu moyen.
    en: Cut the spring onions into fine rings, tops and all, and cook them down by half in the oil, 6 min over medium heat.
  - fr: Ajoutez les tomates, la poudre d’arachide, le soumbala, le piment, du sel et de l’eau à hauteur. Laissez frémir 22 min.
    en: Add the tomatoes, ground peanuts, locust beans, chilli, salt and water to cover. Simmer for 22 min.
  - fr: Pendant ce temps, cuisez le riz les mêmes 22 min, couvert de deux fois son volume d’eau.
    en: Meanwhile, cook the rice for the same 22 min in twice its volume of water.
  - fr: Servez quand la sauce est douce et ne sent plus l’oignon cru.
    en: Serve when the sauce is sweet and no longer smells of raw onion.
