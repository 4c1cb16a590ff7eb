title: {fr: Urojo, en: Urojo}
aliases: [Zanzibar mix]
summary:
  fr: Soupe jaune et acide chargée de pommes de terre, de beignets et d’œuf, le bol de rue de Stone Town.
  en: A sour yellow soup loaded with potatoes, fritters and egg, the street bowl of Stone Town.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: regional
keeps: 1
art: {vessel: bowl, plating: pool, sauce: smooth yellow, toppings: [fritter, egg, potato, chilli]}
ingredients:
  - 700 g potato | en cubes | cubed
  - 4 egg
  - 1 green_mango | pelée, râpée | peeled and grated
  - 50 g wheat_flour
  - 1 tsp turmeric
  - 1.3 l water
  - 130 g chickpea_flour
  - 400 ml vegetable_oil for_frying
  - 2 lime
  - 2 tsp chilli_paste optional
  - 0.5 tsp salt | pour les beignets | for the fritters
  - salt
steps:
  - fr: Faites bouillir ensemble les pommes de terre et les œufs 12 min, puis écalez ces derniers.
    en: Boil the potatoes and eggs together for 12 min, then shell the eggs.
  - fr: Mixez la mangue verte, la farine de blé, le curcuma et l’eau. Salez et cuisez 15 min en remuant, jusqu’à obtenir un léger nappage.
    en: Blend the green mango, wheat flour, turmeric and water. Season and cook for 15 min, stirring, until lightly thickened.
  - fr: Battez la farine de pois chiche avec le sel et un peu d’eau, en pâte épaisse. Faites-en frire de petites boules 4 min par fournée dans l’huile à 175 °C. Égouttez bien.
    en: Beat the chickpea flour with the salt and a little water to a thick batter. Fry small blobs in the oil at 175 °C for 4 min per batch. Drain well.
  - fr: Remplissez les bols de pommes de terre, de beignets et d’œufs, couvrez de soupe et finissez avec le jus des citrons verts et la pâte de piment.
    en: Fill bowls with potatoes, fritters and eggs, cover with soup and finish with the lime juice and chilli paste.
