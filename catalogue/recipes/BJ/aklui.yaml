title: {fr: Aklui, en: Aklui}
aliases: [aklui koko, akloui, aklui zogbon]
summary:
  fr: Bouillie acidulée à petits grains de maïs fermenté, vendue dans les rues dès l’aube.
  en: A tangy porridge with little pearls of fermented maize, sold in the streets from dawn.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: everyday
occasions: [iftar]
keeps: 1
goes_with: [bj-yovo-doko, bj-ata-igname-frite]
art: {vessel: calabash, plating: pool, base: porridge white, finish: sugar}
ingredients:
  - 380 g fermented_maize_dough | mawè, bien essoré | mawè, well drained
  - 1.5 l water
  - 2 lemongrass
  - 4 tbsp sugar
steps:
  - fr: Émiettez les trois quarts de la pâte de maïs fermentée dans une bassine et faites-la tourner sous vos doigts pour former de toutes petites billes.
    en: Crumble three-quarters of the fermented maize dough into a basin and swirl it under your fingers to form tiny beads.
  - fr: Faites bouillir l’eau 5 min avec la citronnelle, puis retirez les tiges.
    en: Boil the water with the lemongrass for 5 min, then remove the stalks.
  - fr: Semez-y les billes et attendez 2 min avant de remuer. Laissez-les cuire 10 min.
    en: Scatter in the beads and wait 2 min before stirring. Let them cook for 10 min.
  - fr: Liez avec le reste de pâte délayé, laissez frémir 5 min et ajoutez le sucre.
    en: Thicken with the rest of the dough, thinned with water, boil gently for 5 min and add the sugar.
