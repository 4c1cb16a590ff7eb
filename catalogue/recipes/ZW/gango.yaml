title: {fr: Gango, en: Gango}
summary:
  fr: Plusieurs viandes et du chou sautés sur un disque de charrue, partagés le week-end à Harare.
  en: Mixed meats and greens fried on a plough disc, shared at the weekend in Harare.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 60
festive: true
frequency: sometimes
keeps: 2
starch: {side: zw-sadza, dish: {fr: Gango, en: Gango}, alternatives: [zw-sadza-rezviyo, zw-sadza-remapfunde]}
art: {vessel: skillet, plating: beside, base: ball, toppings: [meat, sausage, leaves]}
ingredients:
  - 450 g maize_flour for_starch
  - 1.6 l water for_starch
  - 350 g pork | en lanières | in strips
  - 300 g boerewors | en tronçons | cut in lengths
  - 350 g beef_steak | en lanières | in strips
  - 2 onion | émincés | sliced
  - 3 tomato | hachées | chopped
  - 300 g kale | ciselé | shredded
  - salt
steps:
  - fr: Faites le sadza en premier, en ajoutant peu à peu la farine de maïs à l’eau qui chauffe ; après 20 min, gardez-le couvert.
    en: Make the sadza first, adding the maize flour gradually to the water as it heats; after 20 min, keep it covered.
    for_starch: true
  - fr: Faites fondre le gras du porc et de la boerewors dans une très grande poêle, 12 min, jusqu’à ce qu’ils soient cuits à cœur et croustillants.
    en: Render the pork and boerewors in a very wide pan for 12 min, until cooked through and crisp.
  - fr: Saisissez-y le bœuf et les oignons 5 min à plein feu.
    en: Sear the beef and onions in the same pan for 5 min on full heat.
  - fr: Ajoutez les tomates, le chou kale et du sel, remuez 5 min et mangez à même la poêle.
    en: Add the tomatoes, kale and salt, stir for 5 min and eat straight from the pan.
