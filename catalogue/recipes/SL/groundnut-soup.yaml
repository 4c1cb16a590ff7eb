title: {fr: Granat soup, en: Granat soup}
aliases: [groundnut stew]
summary:
  fr: Poisson frit dans une sauce d’arachide au thym, servi sur le riz dans toutes les cookeries de Freetown.
  en: Fried fish in a peanut sauce with thyme, served over rice in every Freetown cookery shop.
type: soup
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Granat soup, en: Granat soup}, alternatives: [sl-foofoo]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy orange, toppings: [fish_steak caramel, chilli]}
ingredients:
  - 650 g kingfish | en darnes | in steaks
  - 120 g peanut_paste
  - 2 onion | hachés | chopped
  - 1 tbsp tomato_paste
  - 1 scotch_bonnet optional
  - 3 sprig thyme
  - 2 tbsp vegetable_oil
  - 850 ml water
  - 300 g rice for_starch
  - salt
steps:
  - fr: Salez le thazard et saisissez-le 3 min par face dans l’huile. Réservez-le et faites blondir les oignons à sa place.
    en: Salt the kingfish and sear in the oil for 3 min a side. Set aside and lightly brown the onions in its place.
  - fr: Ajoutez la pâte d’arachide fondue dans l’eau, le concentré de tomate, le thym et le piment. Faites bouillir 25 min à feu moyen.
    en: Add the peanut paste dissolved in the water, the tomato purée, thyme and Scotch bonnet. Boil over medium heat for 25 min.
  - fr: Pendant ce temps, cuisez le riz à petit feu 18 min, avec un peu moins de deux fois son volume d’eau salée.
    en: Meanwhile, cook the rice gently for 18 min in a little less than twice its volume of salted water.
    for_starch: true
  - fr: Achevez le poisson 8 min dans la sauce et rectifiez le sel.
    en: Finish the fish in the sauce for 8 min and check the salt.
