title: {fr: Thiébou kéthiakh, en: Thiebou kethiakh}
aliases: [ceebu keccax, riz au poisson fumé-séché]
summary:
  fr: Le riz des fins de mois, à la sardinelle braisée-séchée et au niébé, aimé pour son goût fumé.
  en: End-of-the-month rice with smoke-dried sardinella and black-eyed beans, loved for its smoky taste.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 1
goes_with: [sn-beugueudj, sn-sauce-netetou]
art: {vessel: enamel, plating: crown, base: rice caramel, toppings: [smoked_fish, beans cream, aubergine, carrot]}
ingredients:
  - 100 g black_eyed_peas
  - 160 g kethiakh
  - 4 tbsp vegetable_oil
  - 2 onion | hachés | chopped
  - 3 tomato | écrasées | crushed
  - 1 tbsp soumbala
  - 2 carrot | fendues | split lengthways
  - 2 african_aubergine
  - 1 scotch_bonnet optional
  - 1.2 l water | pour le bouillon | for the broth
  - 500 g broken_rice
  - 1 lime
steps:
  - fr: Cuisez le niébé 30 min à l’eau, en commençant par une forte ébullition de 10 min, puis égouttez-le.
    en: Cook the black-eyed beans in water for 30 min, starting with a hard boil of 10 min, then drain.
  - fr: Pendant ce temps, dessalez le kéthiakh 10 min dans de l’eau chaude, puis ôtez la peau et les arêtes. Faites-le revenir 8 min dans l’huile avec les oignons et les tomates.
    en: Meanwhile, soak the kethiakh in hot water for 10 min, then skin and bone it. Fry it in the oil for 8 min with the onions and tomatoes.
  - fr: Ajoutez l’eau, le niébé, le soumbala, les carottes, les aubergines et le piment entier. Après 20 min à feu moyen, sortez les légumes.
    en: Add the water, beans, locust beans, carrots, aubergines and whole Scotch bonnet. After 20 min over medium heat, lift out the vegetables.
  - fr: Versez le riz lavé et retirez du bouillon s’il le dépasse de plus d’un doigt. Laissez cuire 25 min à couvert sur la plus petite flamme.
    en: Add the washed rice and ladle off any broth that stands more than a finger above it. Cook, covered, for 25 min on the smallest flame.
  - fr: Servez avec les légumes dessus et un filet de citron vert.
    en: Serve with the vegetables on top and a squeeze of lime.
