title: {fr: Fruit à pain frit et poisson grillé, en: Fried breadfruit with grilled fish}
summary:
  fr: Quartiers de fruit à pain frits et maquereaux au poivre, un repas du soir à la saison du fruit.
  en: Fried wedges of breadfruit and peppered mackerel, an evening meal when the fruit is in season.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
occasions: [iftar]
keeps: 0
goes_with: [km-poutou]
art: {vessel: leaf, plating: beside, base: fries gold, toppings: [fish, lime]}
ingredients:
  - 900 g breadfruit | ferme | firm
  - 3 mackerel | vidés | gutted
  - 3 clove garlic
  - 1 tsp black_pepper
  - 0.5 tsp turmeric
  - 2 lime
  - 600 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Incisez les maquereaux et garnissez les fentes d’ail pilé avec le poivre, le curcuma, du sel et le jus de la moitié des citrons verts.
    en: Score the mackerel and fill the cuts with the garlic, pounded with the pepper, turmeric, salt and the juice of half the limes.
  - fr: Pelez le fruit à pain, retirez le cœur et taillez des croissants de 1 cm d’épaisseur. Séchez-les.
    en: Peel the breadfruit, remove the core and cut crescents 1 cm thick. Dry them.
  - fr: Faites-les frire dans l’huile à 170 °C, 8 min par fournée, jusqu’à ce qu’ils soient blonds et tendres. Salez.
    en: Fry in the oil at 170 °C for 8 min per batch, until golden and tender. Sprinkle with salt.
  - fr: Grillez les poissons 6 min par face, jusqu’à ce que la chair quitte l’arête, et servez le tout avec le reste des citrons verts.
    en: Grill the fish for 6 min a side, until the flesh leaves the bone, and serve it all with the remaining limes.
