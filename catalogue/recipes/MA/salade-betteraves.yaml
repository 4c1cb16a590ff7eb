title: {fr: Salade de betteraves au cumin, en: Beetroot salad with cumin}
aliases: [chlada d barba, شلاضة الباربا]
summary:
  fr: Dés de betterave à l’oignon et au persil, une des petites assiettes du début de repas.
  en: Diced beetroot with onion and parsley, one of the little plates that start a meal.
type: starter
servings: 4
minutes: 70
frequency: everyday
keeps: 2
art: {vessel: plate, plating: pool, base: salad crimson, toppings: [fruit_cubes crimson, onion], finish: herbs}
ingredients:
  - 4 beetroot
  - 0.5 red_onion | haché fin | finely chopped
  - 0.5 bunch parsley | haché | chopped
  - 1 tsp cumin
  - 1.5 tbsp vinegar
  - 2 tbsp olive_oil
  - salt
steps:
  - fr: Faites bouillir les betteraves entières 45 min, jusqu’à ce que leur peau glisse sous le pouce.
    en: Boil the beetroot whole for 45 min, until the skins slip under your thumb.
  - fr: Pelez-les, coupez-les en dés et arrosez-les encore chaudes de vinaigre et de sel.
    en: Peel, dice and sprinkle with the vinegar and salt while still hot.
  - fr: Après 15 min, ajoutez l’oignon, le persil, le cumin et l’huile.
    en: After 15 min, add the onion, parsley, cumin and oil.
