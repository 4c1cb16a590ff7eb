title: {fr: Pattes de poulet en sauce, en: Stewed chicken feet}
aliases: [chicken feet]
summary:
  fr: Pattes de poulet mijotées jusqu’à devenir fondantes, la viande la moins chère des quartiers de Lusaka.
  en: Chicken feet stewed until they melt, the cheapest meat in Lusaka’s townships.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 75
frequency: everyday
keeps: 3
freezes: true
goes_with: [zm-kalembula]
same_as: za-chicken-feet
starch: {side: zm-nshima, dish: {fr: Pattes de poulet en sauce, en: Stewed chicken feet}, alternatives: [tz-wali-mweupe]}
art: {vessel: enamel, plating: beside, base: ball, sauce: smooth orange, toppings: [drumstick tan]}
ingredients:
  - 800 g chicken_feet
  - 600 ml water
  - 2 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 1.5 tsp curry_powder
  - 3 tomato | râpées | grated
  - 0.5 tsp chilli_powder optional
  - 1.1 l water for_starch | pour le nshima | for the nshima
  - 330 g maize_flour for_starch
  - salt
steps:
  - fr: Ébouillantez les pattes de poulet, retirez leur peau jaune s’il en reste et coupez les griffes.
    en: Scald the chicken feet, pull off any yellow skin and trim the claws.
  - fr: Faites-les bouillir 40 min dans l’eau salée, à couvert, et gardez le jus.
    en: Boil them in the salted water for 40 min, covered, and keep the liquid.
  - fr: Faites-les revenir 5 min dans l’huile avec l’oignon, le curry et le piment. Ajoutez les tomates et une louche de jus, et laissez réduire 15 min, jusqu’à ce que la sauce poisse.
    en: Fry them in the oil for 5 min with the onion, curry powder and chilli. Add the tomatoes and a ladle of the liquid, and reduce for 15 min, until the gravy is tacky.
  - fr: "Pendant ce temps, faites bouillir l’eau 10 min avec un tiers de la farine de maïs, puis battez-y ce qui reste : le nshima doit être lisse."
    en: "Meanwhile, boil the water for 10 min with a third of the maize flour, then beat in what remains: the nshima should be smooth."
    for_starch: true
