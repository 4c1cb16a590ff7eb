title: {fr: Abambar, en: Abambar}
aliases: [abmbar, عبمبر]
summary:
  fr: Macarons craquelés aux amandes de Tripoli, offerts aux fiançailles et aux mariages.
  en: Crackled almond macaroons from Tripoli, offered at engagements and weddings.
type: dessert
servings: 8
minutes: 45
frequency: sometimes
occasions: [ceremony]
keeps: 7
freezes: true
goes_with: [ly-shahi-cacahuetes]
art: {vessel: plate, plating: pile, toppings: [biscuit beige, almond]}
ingredients:
  - 250 g ground_almonds
  - 170 g icing_sugar
  - 2 egg | les blancs seulement | whites only
  - 1 tsp orange_blossom_water
  - 30 g almonds
steps:
  - fr: Faites mousser les blancs d’œufs à la fourchette, puis incorporez sucre glace, poudre d’amande et fleur d’oranger.
    en: Froth the egg whites with a fork, then work in the icing sugar, ground almonds and orange blossom water.
  - fr: Déposez de petits tas espacés sur du papier cuisson, piquez-les d’une amande entière et laissez croûter 15 min.
    en: Drop small, well-spaced mounds on baking paper, press a whole almond into each and let a skin form for 15 min.
  - fr: Cuisez 15 min au four préchauffé à 165 °C, jusqu’à ce qu’ils se fendillent. Décollez-les une fois froids.
    en: Bake in a preheated oven at 165 °C for 15 min, until crazed. Peel them off once cold.
