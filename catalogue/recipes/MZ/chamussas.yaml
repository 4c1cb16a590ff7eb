title: {fr: Chamussas de peixe, en: Fish chamussas}
aliases: [chamuças]
summary:
  fr: Triangles croustillants au poisson, au curry et à la coriandre, au comptoir de toutes les pastelarias.
  en: Crisp triangles of fish, curry and coriander, on the counter of every pastelaria.
type: starter
servings: 6
minutes: 75
frequency: sometimes
occasions: [iftar, eid_fitr, ceremony]
keeps: 1
freezes: true
art: {vessel: plate, plating: pile, toppings: [triangle gold, lime]}
ingredients:
  - 350 g white_fish_fillet
  - 2 onion
  - 2 green_chilli optional
  - 2 tsp curry_powder
  - 0.5 bunch fresh_coriander
  - 1 lime
  - 9 brick_pastry
  - 1 tbsp wheat_flour
  - 600 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Pochez le poisson 6 min, émiettez-le et séchez-le 5 min à la poêle avec le curry, les oignons et les piments hachés fin.
    en: Poach the fish for 6 min, flake it and dry it in a pan for 5 min with the curry powder and finely chopped onions and chillies.
  - fr: Hors du feu, ajoutez la coriandre, le jus du citron vert et du sel.
    en: Off the heat, add the coriander, lime juice and salt.
  - fr: Coupez les feuilles de brick en deux, pliez-les en bandes et rabattez-les en triangles autour de la farce. Collez avec la farine mouillée d’eau.
    en: Halve the brick pastry sheets, fold into strips and flip into triangles around the filling. Glue with the flour wetted with water.
  - fr: Dorez 3 min par fournée dans l’huile à 180 °C. Égouttez bien.
    en: Brown for 3 min per batch in the oil at 180 °C. Drain well.
