title: {fr: Petits pois aux œufs, en: Peas with eggs}
aliases: [jelbana bel bid]
summary:
  fr: Petits pois au gingembre et au curcuma où l’on casse des œufs, un dîner de printemps sans façon.
  en: Ginger and turmeric peas with eggs broken into them, a no-fuss spring supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: tagine, plating: pool, sauce: beans green, toppings: [poached_egg, peas]}
ingredients:
  - 600 g peas
  - 4 egg
  - 1 onion | haché | chopped
  - 2 clove garlic | haché | chopped
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 1 tsp ground_ginger
  - 0.5 tsp turmeric
  - 3 tbsp olive_oil
  - 250 ml water
  - 320 g round_bread
  - salt
steps:
  - fr: Rendez l’oignon translucide 5 min dans l’huile avec l’ail, le gingembre et le curcuma.
    en: Cook the onion in the oil for 5 min with the garlic, ginger and turmeric, until translucent.
  - fr: Ajoutez les petits pois, la coriandre, l’eau et du sel. Couvrez 14 min, jusqu’à ce qu’il reste peu de jus.
    en: Add the peas, coriander, water and salt. Cover for 14 min, until little liquid remains.
  - fr: Ménagez des creux, glissez-y les œufs et couvrez encore 4 min. Servez avec le pain dès que les blancs sont fermes.
    en: Make hollows, slide in the eggs and cover for 4 min more. Serve with the bread as soon as the whites are firm.
