title: {fr: Ejja libyenne, en: Libyan ejja}
aliases: [ijja, eja, عجة]
summary:
  fr: Omelette épaisse cuite au four avec pommes de terre, tomate et herbes, pour un souper léger.
  en: A thick oven omelette with potatoes, tomato and herbs, for a light supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 1
starch: {side: ma-pain-rond, dish: {fr: Ejja libyenne, en: Libyan ejja}, alternatives: [dz-baguette]}
art: {vessel: enamel, plating: pool, base: bake yellow, toppings: [tomato], finish: herbs}
ingredients:
  - 6 egg
  - 3 potato | en petits dés | finely diced
  - 1 tomato | épépinée, en dés | seeded and diced
  - 4 spring_onion | émincés | sliced
  - 1 bunch parsley | haché | chopped
  - 2 tbsp wheat_flour
  - 1 tsp baking_powder
  - 0.5 tsp turmeric
  - 2 tbsp olive_oil
  - 240 g round_bread for_starch
  - 0.75 tsp salt
steps:
  - fr: Dans un plat, rôtissez les pommes de terre avec l’huile 18 min au four préchauffé à 200 °C.
    en: In a baking dish, roast the potatoes with the oil in a preheated oven at 200 °C for 18 min.
  - fr: Fouettez les œufs avec la farine, la levure chimique, le curcuma et le sel. Ajoutez tomate, oignons nouveaux et persil.
    en: Whisk the eggs with the flour, baking powder, turmeric and salt. Add the tomato, spring onions and parsley.
  - fr: Versez dans le plat brûlant, baissez à 180 °C et laissez gonfler 20 min, jusqu’à ce que le milieu ne tremble plus.
    en: Pour into the scorching dish, lower to 180 °C and let it rise for 20 min, until the middle no longer wobbles.
  - fr: Coupez en parts.
    en: Cut into slices.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true
