title: {fr: Sadza nemuriwo, en: Sadza nemuriwo}
aliases: [muriwo, covo, tsunga, chomolia, imibhida]
summary:
  fr: Le chou du carré derrière la maison, frit avec un oignon et une tomate, le repas le plus fréquent du pays.
  en: Greens from the bed behind the house, fried with an onion and a tomato, the country’s most frequent meal.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
same_as: ke-ugali-sukuma-wiki
starch: {side: zw-sadza, dish: {fr: Covo sauté, en: Fried covo}, alternatives: [zw-sadza-rezviyo]}
art: {vessel: enamel, plating: beside, base: ball, sauce: leafy dark_green, toppings: [tomato]}
ingredients:
  - 600 g kale | covo si possible | covo if possible
  - 3 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 tomato | en dés | diced
  - 1.2 l water for_starch | pour le sadza | for the sadza
  - 350 g maize_flour for_starch
  - salt
steps:
  - fr: Ôtez les grosses côtes du chou kale, ciselez les feuilles et séchez-les bien.
    en: Cut the thick ribs from the kale, shred the leaves and dry them well.
  - fr: Jetez-les dans l’huile très chaude et faites-les frire 5 min, jusqu’à ce que les bords grillent un peu.
    en: Throw them into the very hot oil and fry for 5 min, until the edges catch a little.
  - fr: Ajoutez seulement alors l’oignon, les tomates et du sel, et remuez 5 min.
    en: Only then add the onion, tomatoes and salt, and stir for 5 min.
  - fr: Pendant ce temps, laissez bouillonner 15 min l’eau et le tiers de la farine de maïs, délayé à froid. Incorporez le reste et donnez encore 5 min au sadza.
    en: Meanwhile, let the water bubble for 15 min with a third of the maize flour, slaked cold. Work in the rest and cook the sadza for another 5 min.
    for_starch: true
