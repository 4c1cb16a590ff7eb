title: {fr: Boulettes chouchou, en: Chayote dumplings}
aliases: [niouk yen, boulet sousou]
summary:
  fr: Boulettes translucides de chayote à la vapeur, servies dans un bouillon aux étals de Port-Louis.
  en: Translucent steamed chayote dumplings, served in broth at Port Louis stalls.
type: starter
servings: 4
minutes: 65
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: bowl, plating: pool, sauce: clear gold, toppings: [meatball light_green], finish: herbs}
ingredients:
  - 3 chayote
  - 150 g chicken_breast | haché | minced
  - 1 tbsp dried_shrimp | hachées | chopped
  - 90 g cassava_starch
  - 1 tbsp soy_sauce
  - 1 stock_cube
  - 800 ml water
  - 2 spring_onion
  - 0.5 tsp salt
steps:
  - fr: Pelez et râpez les chayotes, salez-les, attendez 15 min et tordez-les dans un linge.
    en: Peel and grate the chayotes, salt them, wait 15 min and wring in a cloth.
  - fr: Mélangez avec le poulet, les crevettes séchées, la sauce soja et la fécule de manioc, puis roulez des boules de 4 cm.
    en: Mix with the chicken, dried shrimp, soy sauce and cassava starch, then roll 4 cm balls.
  - fr: Cuisez 22 min à la vapeur sur du papier cuisson, jusqu’à ce qu’elles soient vitreuses et cuites à cœur.
    en: Steam on baking paper for 22 min, until glassy and cooked through.
  - fr: Faites bouillir l’eau avec le cube de bouillon, versez sur les boulettes et ciselez les oignons verts dessus.
    en: Boil the water with the stock cube, pour over the dumplings and snip the spring onions on top.
