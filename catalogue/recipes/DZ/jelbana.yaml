title: {fr: Djelbana bel qarnoun, en: Djelbana bel qarnoun}
aliases: [jelbana, petits pois aux artichauts, جلبانة بالقرنون]
summary:
  fr: Veau, petits pois et fonds d’artichaut en sauce blanche à la coriandre, le ragoût des déjeuners de printemps.
  en: Veal, peas and artichoke bottoms in a pale coriander broth, the stew of spring lunches.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Djelbana bel qarnoun, en: Djelbana bel qarnoun}, alternatives: [dz-baguette, dz-kesra-nature]}
art: {vessel: tagine, plating: pool, sauce: clear khaki, toppings: [peas, meat, carrot], finish: herbs}
ingredients:
  - 450 g veal | en cubes | cubed
  - 500 g peas
  - 4 artichoke
  - 2 carrot | en dés | diced
  - 1 onion | haché | chopped
  - 0.5 tsp cinnamon
  - 0.5 bunch fresh_coriander
  - 0.5 lemon
  - 2 tbsp olive_oil
  - 700 ml water
  - 300 g round_bread for_starch
  - salt
steps:
  - fr: Blondissez le veau et l’oignon 8 min dans l’huile avec la cannelle et du sel. Mouillez avec l’eau et couvrez pour 45 min.
    en: Lightly brown the veal and onion in the oil for 8 min with the cinnamon and salt. Add the water and cook, covered, for 45 min.
  - fr: Pendant ce temps, arrachez les feuilles des artichauts, ôtez le foin et frottez les fonds de citron.
    en: Meanwhile, snap off the artichoke leaves, scoop out the chokes and rub the bottoms with the lemon.
  - fr: Ajoutez les artichauts, coupés en deux, avec les carottes et les petits pois. Laissez mijoter 25 min, jusqu’à ce qu’ils soient fondants.
    en: Add them, halved, with the carrots and peas. Simmer for 25 min, until very tender.
  - fr: Incorporez la coriandre hachée hors du feu.
    en: Fold in the chopped coriander off the heat.
  - fr: Présentez le pain à part, en tranches épaisses.
    en: Set out the bread separately, thickly sliced.
    for_starch: true
