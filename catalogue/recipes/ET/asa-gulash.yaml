title: {fr: Asa gulash, en: Asa gulash}
aliases: [assa goulash, fish goulash]
summary:
  fr: Dés de poisson dorés puis enrobés de sauce tomate épicée, le déjeuner des bords du lac Tana.
  en: Cubes of fish browned and coated in spiced tomato sauce, lunch on the shores of Lake Tana.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: regional
keeps: 2
starch: {side: et-dabo, dish: {fr: Asa gulash, en: Asa gulash}, alternatives: [et-injera-achetee, ci-riz-blanc]}
art: {vessel: plate, plating: beside, base: loaf, sauce: chunky red, toppings: [fish_steak, chilli green]}
ingredients:
  - 600 g white_fish_fillet | en cubes | cubed
  - 2 tbsp wheat_flour
  - 3 tbsp vegetable_oil
  - 2 red_onion | hachés | chopped
  - 3 tomato | concassées | chopped
  - 3 clove garlic | pilé | crushed
  - 1 tbsp berbere
  - 4 bread_roll for_starch
  - salt
steps:
  - fr: Salez le poisson, poudrez-le de farine et dorez-le 5 min dans les deux tiers de l’huile. Réservez.
    en: Salt the fish, dust it with the flour and brown it in two thirds of the oil for 5 min. Set aside.
  - fr: Dans le reste de l’huile, faites revenir les oignons 5 min, puis les tomates, l’ail et le berbéré 8 min.
    en: In the remaining oil, fry the onions for 5 min, then the tomatoes, garlic and berbere for 8 min.
  - fr: Réchauffez le poisson 2 min dans cette sauce épaisse, sans le briser.
    en: Warm the fish in this thick sauce for 2 min without breaking it.
  - fr: Servez avec les petits pains.
    en: Serve with the bread rolls.
    for_starch: true
