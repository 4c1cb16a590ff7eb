title: {fr: Ijogó, en: Ijogó}
aliases: [djogó]
summary:
  fr: Chou émincé et poisson fumé fondus dans l’huile de palme, un cousin plus simple du calulu.
  en: Shredded cabbage and smoked fish cooked down in palm oil, a simpler cousin of calulu.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: sometimes
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Ijogó, en: Ijogó}, alternatives: [st-angu-de-banana, ao-farinha-torrada]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy khaki orange, toppings: [smoked_fish]}
ingredients:
  - 700 g cabbage
  - 320 g smoked_fish | sans peau ni arêtes | skinned and boned
  - 2 onion | hachés | chopped
  - 3 tomato | hachées | chopped
  - 2 clove garlic | écrasé | crushed
  - 1 bay_leaf
  - 1 bird_chilli optional
  - 4 tbsp palm_oil
  - 1 tbsp wheat_flour
  - 400 ml water
  - 300 g rice for_starch
  - salt
steps:
  - fr: Ébouillantez le chou en quartiers 8 min, puis taillez-le aussi fin que possible.
    en: Blanch the cabbage in wedges for 8 min, then cut it as finely as you can.
  - fr: Chauffez l’huile de palme avec les oignons, les tomates, l’ail, le laurier et le piment pendant 7 min.
    en: Heat the palm oil with the onions, tomatoes, garlic, bay leaf and chilli for 7 min.
  - fr: Mêlez-y le chou, le poisson fumé en gros éclats et l’eau. Laissez confire 28 min sous un couvercle.
    en: Mix in the cabbage, the smoked fish in large flakes and the water. Let it stew under a lid for 28 min.
  - fr: Pendant ce temps, faites cuire le riz 18 min à feu doux dans le double de son volume d’eau salée, à couvert.
    en: Meanwhile, cook the rice on low heat for 18 min in double its volume of salted water, covered.
    for_starch: true
  - fr: Liez la sauce avec la farine délayée dans un peu d’eau froide, laissez bouillir 4 min et salez.
    en: Bind the sauce with the flour slaked in a little cold water, boil for 4 min and season.
  - fr: Servez avec le riz.
    en: Serve with the rice.
    for_starch: true
