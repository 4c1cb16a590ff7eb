title: {fr: Samboussas au thon, en: Tuna samboussas}
aliases: [samboussa, sambuus]
summary:
  fr: Triangles croustillants au thon et aux herbes, incontournables à la rupture du jeûne.
  en: Crisp triangles of tuna and herbs, a fixture when the fast is broken.
type: starter
servings: 6
minutes: 45
frequency: sometimes
occasions: [iftar]
keeps: 0
art: {vessel: plate, plating: pile, toppings: [triangle gold, lime]}
ingredients:
  - 2 onion | hachés | chopped
  - 2 tin tinned_tuna | égoutté | drained
  - 1 green_chilli optional | haché | chopped
  - 2 tsp xawaash
  - 0.5 bunch fresh_coriander | ciselée | chopped
  - 9 brick_pastry
  - 1 tbsp wheat_flour
  - 500 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Faites suer les oignons 5 min dans un filet d’huile. Ajoutez le thon, le piment vert, le xawaash et du sel, et desséchez 4 min.
    en: Sweat the onions in a trickle of the oil for 5 min. Add the tuna, green chilli, xawaash and salt, and cook dry for 4 min.
  - fr: Mêlez-y la coriandre hors du feu. Préparez une colle avec la farine et un peu d’eau.
    en: Mix in the coriander off the heat. Make a glue from the flour and a little water.
  - fr: Coupez les feuilles de brick en deux, pliez-les en bandes, puis en triangles autour de la farce, et collez la pointe.
    en: Halve the brick pastry sheets, fold into strips, then into triangles round the filling, and glue the tip.
  - fr: Dorez-les 3 min par fournée dans l’huile à 180 °C et posez-les sur une grille.
    en: Brown them in the oil at 180 °C for 3 min per batch and lift onto a rack.
