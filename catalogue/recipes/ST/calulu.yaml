title: {fr: Calulu de São Tomé, en: São Tomé calulu}
aliases: [calulú, kalu]
summary:
  fr: Poisson fumé et quantité de feuilles longuement mijotés, liés au fruit à pain, le plat des fêtes religieuses et des noces.
  en: Smoked fish and masses of leaves simmered for hours and thickened with breadfruit, the dish of saints’ days and weddings.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 140
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Calulu de São Tomé, en: São Tomé calulu}, alternatives: [st-angu-de-banana, ao-farinha-torrada]}
art: {vessel: clay, plating: beside, base: rice, sauce: leafy dark_green orange, toppings: [smoked_fish, okra]}
ingredients:
  - 550 g smoked_fish
  - 300 g amaranth_leaves
  - 250 g sweet_potato_leaves
  - 10 okra
  - 5 african_aubergine | maquequê | maquequê
  - 3 tomato
  - 1 onion
  - 400 g breadfruit
  - 0.5 bunch scent_leaf | micocó | micocó
  - 1 tsp grains_of_paradise | à défaut d’ossame | in place of ossame
  - 7 tbsp palm_oil
  - 1.8 l water
  - 400 g rice for_starch
  - salt
steps:
  - fr: Hachez très fin l’amarante et les feuilles de patate douce, et faites-les bouillir 30 min dans l’eau avec l’huile de palme.
    en: Chop the amaranth and sweet potato leaves very finely and boil for 30 min in the water with the palm oil.
  - fr: Ajoutez le poisson fumé désarêté, les gombos, les aubergines, les tomates et l’oignon coupés, et le fruit à pain pelé en quartiers. Cuisez 45 min.
    en: Add the boned smoked fish, the cut okra, aubergines, tomatoes and onion, and the peeled breadfruit in wedges. Cook for 45 min.
  - fr: Retirez le fruit à pain, pilez-le et délayez-le dans la marmite.
    en: Take out the breadfruit, pound it and stir it back into the pot.
  - fr: Parfumez de maniguette écrasée et de basilic, salez et laissez épaissir 35 min à tout petit feu.
    en: Flavour with the crushed grains of paradise and scent leaf, season and thicken for 35 min over the lowest heat.
  - fr: Pendant ce temps, cuisez le riz 18 min à couvert dans deux fois son volume d’eau salée, puis versez le calulu à côté, à la louche.
    en: Meanwhile, cook the rice, covered, for 18 min in twice its volume of salted water, then ladle the calulu beside it.
    for_starch: true
