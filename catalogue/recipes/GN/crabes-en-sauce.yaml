title: {fr: Crabes de mangrove en sauce, en: Mangrove crabs in sauce}
summary:
  fr: Crabes cassés et mijotés à la tomate et à l’huile rouge, le déjeuner des villages de riziculteurs de Boffa.
  en: Cracked crabs simmered with tomato and red oil, lunch in the rice-growing villages of Boffa.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red orange, toppings: [crab, okra]}
ingredients:
  - 1.2 kg crab
  - 3 tbsp palm_oil
  - 2 onion | pilés | pounded
  - 4 tomato | pilées | pounded
  - 2 bird_chilli | pilés | pounded
  - 5 okra | en rondelles | sliced
  - 300 g parboiled_rice
  - salt
steps:
  - fr: Brossez les crabes, ôtez la carapace et les branchies, coupez-les en deux et fêlez les pinces.
    en: Scrub the crabs, pull off the top shell and gills, halve them and crack the claws.
  - fr: Faites réduire les oignons, les tomates et les piments 10 min dans l’huile de palme.
    en: Reduce the onions, tomatoes and chillies in the palm oil for 10 min.
  - fr: Ajoutez les crabes, les gombos, du sel et de l’eau à mi-hauteur, et couvrez 20 min à feu moyen.
    en: Add the crabs, okra, salt and water to half cover, and put on the lid for 20 min over medium heat.
  - fr: Pendant ce temps, laissez le riz 22 min sur feu doux dans le double de son volume d’eau. Mangez avec les doigts.
    en: Meanwhile, leave the rice on low heat for 22 min in double its volume of water. Eat with your fingers.
