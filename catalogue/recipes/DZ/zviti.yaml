title: {fr: Zviti, en: Zviti}
aliases: [zfiti, slata mahras, زفيطي]
summary:
  fr: Galette pilée au mortier avec tomates et piments, la spécialité incendiaire de Bou Saâda, calmée par du lben.
  en: Flatbread pounded in a mortar with tomatoes and chillies, Bou Saâda’s blazing speciality, cooled by buttermilk.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: regional
keeps: 0
art: {vessel: calabash, plating: pool, base: mash rust, toppings: [chilli green, olive green], finish: herbs}
ingredients:
  - 320 g fine_semolina
  - 180 ml water
  - 5 tomato
  - 5 green_chilli
  - 3 clove garlic
  - 0.5 bunch fresh_coriander
  - 3 tbsp olive_oil
  - 12 green_olives optional
  - 600 ml buttermilk
  - 0.75 tsp salt | pour la pâte | for the dough
  - 0.5 tsp salt | pour la sauce | for the sauce
steps:
  - fr: Pétrissez la semoule avec l’eau et du sel. Étalez en galettes de 3 mm et cuisez-les 3 min par face sur une poêle sèche bien chaude.
    en: Knead the semolina with the water and salt. Roll into 3 mm rounds and cook for 3 min a side in a hot dry pan.
  - fr: Faites bouillir tomates et piments 10 min. Pelez les tomates et gardez l’eau de cuisson.
    en: Boil the tomatoes and chillies for 10 min. Skin the tomatoes and keep the cooking water.
  - fr: Dans un grand mortier, écrasez l’ail salé, la coriandre et les piments, puis les tomates.
    en: In a large mortar, crush the garlic with salt, the coriander and chillies, then the tomatoes.
  - fr: Ajoutez la galette chaude en morceaux et pilez en mouillant d’eau de cuisson, jusqu’à obtenir une masse moelleuse.
    en: Add the hot flatbread in pieces and pound, moistening with cooking water, into a soft mass.
  - fr: Garnissez d’huile et d’olives et mangez sans attendre, le lait fermenté à portée de main.
    en: Top with the oil and olives and eat straight away, with the buttermilk within reach.
