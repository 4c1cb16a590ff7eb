title: {fr: Sauce feuilles d’oignon, en: Onion leaf sauce}
summary:
  fr: Des fanes d’oignon fondues avec de l’arachide et du poisson fumé, une sauce de la saison maraîchère servie sur le riz.
  en: Onion tops cooked down with peanuts and smoked fish, a sauce of the market-garden season served over rice.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: sometimes
keeps: 2
freezes: true
starch: {side: gn-riz-etuve, dish: {fr: Sauce feuilles d’oignon, en: Onion leaf sauce}, alternatives: [gn-fonio-nature]}
art: {vessel: calabash, plating: beside, base: rice, sauce: leafy khaki, toppings: [smoked_fish]}
ingredients:
  - 4 bunch spring_onion
  - 2 tbsp vegetable_oil
  - 2 tomato | écrasées | crushed
  - 80 g peanut_flour
  - 1 tbsp soumbala
  - 2 pinch chilli_powder optional
  - 400 g parboiled_rice for_starch
  - 150 g smoked_fish | sans arêtes, émietté | boned and flaked
  - salt
steps:
  - fr: Coupez les oignons verts en fins anneaux, fanes comprises, et faites-les réduire de moitié dans l’huile, 6 min à feu moyen.
    en: Cut the spring onions into fine rings, tops and all, and cook them down by half in the oil, 6 min over medium heat.
  - fr: Ajoutez les tomates, le poisson fumé, la poudre d’arachide, le soumbala, le piment, du sel et de l’eau à hauteur. Laissez frémir 22 min.
    en: Add the tomatoes, smoked fish, ground peanuts, locust beans, chilli, salt and water to cover. Simmer for 22 min.
  - fr: Pendant ce temps, portez le riz à ébullition dans deux fois son volume d’eau salée, couvrez et laissez-le gonfler 22 min à feu doux.
    en: Meanwhile, bring the rice to the boil in twice its volume of salted water, cover and let it swell on low heat for 22 min.
    for_starch: true
  - fr: Servez quand la sauce est douce et ne sent plus l’oignon cru.
    en: Serve when the sauce is sweet and no longer smells of raw onion.
