title: {fr: Fish pie de Banjul, en: Banjul fish pie}
summary:
  fr: Chaussons de pâte brisée au bonga fumé, vendus sur le bac de Barra et dans les cours d’école.
  en: Shortcrust turnovers of smoked bonga, sold on the Barra ferry and in school yards.
type: snack
servings: 6
minutes: 80
frequency: sometimes
occasions: [iftar]
keeps: 1
art: {vessel: basket, plating: pile, toppings: [turnover caramel]}
ingredients:
  - 300 g wheat_flour
  - 1 tsp baking_powder
  - 90 g margarine
  - 90 ml water | froide | cold
  - 200 g smoked_fish | bonga, sans arêtes | bonga, boned
  - 2 onion | hachés | chopped
  - 1 red_chilli optional | haché | chopped
  - 2 tsp mustard
  - 600 ml vegetable_oil for_frying
steps:
  - fr: Émiettez la margarine dans la farine et la levure chimique, rassemblez avec l’eau et mettez 20 min au frais.
    en: Rub the margarine into the flour and baking powder, gather with the water and chill for 20 min.
  - fr: Pendant ce temps, attendrissez les oignons et le piment 8 min dans un peu d’huile, puis mêlez-y le poisson fumé pilé et la moutarde.
    en: Meanwhile, soften the onions and chilli in a little of the oil for 8 min, then mix in the pounded smoked fish and the mustard.
  - fr: Découpez dans la pâte étalée des ronds de la taille d’une soucoupe, garnissez, pliez et ourlez le bord.
    en: Cut saucer-sized rounds from the rolled pastry, fill, fold and crimp the edge.
  - fr: Faites frire dans l’huile à 170 °C, 6 min par fournée, jusqu’à ce que la croûte soit ferme et dorée. Égouttez bien.
    en: Fry in the oil at 170 °C for 6 min per batch, until the crust is firm and golden. Drain well.
