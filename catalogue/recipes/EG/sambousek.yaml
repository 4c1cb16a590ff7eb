title: {fr: Samboussek au fromage, en: Cheese sambousek}
aliases: [sambousak bel gebna, سمبوسك بالجبنة]
summary:
  fr: Triangles frits au fromage salé et à la menthe, les premiers à disparaître à l’iftar.
  en: Fried triangles of white cheese and mint, the first thing to vanish at iftar.
type: starter
servings: 6
minutes: 35
frequency: sometimes
occasions: [iftar]
keeps: 0
art: {vessel: plate, plating: pile, toppings: [triangle gold, mint]}
ingredients:
  - 9 brick_pastry
  - 200 g feta
  - 60 g hard_cheese | râpé | grated
  - 2 tsp dried_mint
  - 1 tbsp wheat_flour
  - 400 ml vegetable_oil for_frying
steps:
  - fr: Émiettez la feta avec le fromage râpé et la menthe. Faites une colle de farine et d’eau.
    en: Crumble the feta with the hard cheese and mint. Make a glue from the flour and water.
  - fr: Coupez les feuilles de brick en deux, pliez-les en bandes et enroulez-les en triangles sur la farce. Collez le bout.
    en: Halve the sheets of brick pastry, fold into strips and wrap them in triangles round the filling. Glue the end.
  - fr: Faites frire 2 min par fournée dans l’huile à 180 °C et sortez-les avant que le fromage ne s’échappe.
    en: Fry in the oil at 180 °C for 2 min per batch and lift them out before the cheese escapes.
