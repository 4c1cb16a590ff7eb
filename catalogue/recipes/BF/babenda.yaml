title: {fr: Babenda, en: Babenda}
aliases: [bagh-benda, ba benda]
summary:
  fr: Feuilles, riz concassé et arachide, plat mossi de soudure devenu plat de fête, ici sans poisson séché.
  en: Greens, cracked rice and peanut, a Mossi lean-season dish now served at feasts, here without dried fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 1
goes_with: [bf-zoom-koom]
art: {vessel: calabash, plating: pool, sauce: leafy khaki, toppings: [leaves, onion, chilli]}
ingredients:
  - 400 g amaranth_leaves
  - 150 g spider_plant_leaves
  - 150 g sorrel_leaves
  - 240 g broken_rice
  - 100 g peanut_flour
  - 2 tbsp soumbala
  - 1 onion | haché | chopped
  - 1 tbsp vegetable_oil
  - 1.2 l water
  - salt
steps:
  - fr: Hachez grossièrement l’amarante et le cléome et faites-les bouillir 12 min dans l’eau avec l’oignon et le soumbala.
    en: Roughly chop the amaranth and spider plant leaves and boil in the water for 12 min with the onion and locust beans.
  - fr: "Ajoutez les brisures de riz et cuisez 12 min à couvert, à feu moyen. Ne mettez l’oseille hachée qu’ensuite : son acidité empêcherait le reste de s’attendrir."
    en: "Add the broken rice and cook, covered, for 12 min over medium heat. Only then put in the chopped sorrel: its acidity would stop the rest from softening."
  - fr: Versez la poudre d’arachide, salez et laissez 18 min à feu doux, en raclant le fond. Ajoutez un peu d’eau si cela attache.
    en: Pour in the ground peanuts, season and leave on low for 18 min, scraping the bottom. Add a little water if it sticks.
  - fr: Battez jusqu’à obtenir une bouillie épaisse et servez arrosé d’huile.
    en: Beat to a thick porridge and serve drizzled with the oil.
