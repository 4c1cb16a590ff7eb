title: {fr: Yetakelt wet, en: Yetakelt wet}
aliases: [ragoût de légumes au berbéré]
summary:
  fr: Légumes mijotés dans une sauce rouge au berbéré, un plat venu d’Éthiopie et adopté à Djibouti.
  en: Vegetables simmered in a red berbere sauce, a dish from Ethiopia that Djibouti has adopted.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 3
starch: {side: et-injera-achetee, dish: {fr: Yetakelt wet, en: Yetakelt wet}, alternatives: [so-canjeero-nature, mu-riz-blanc]}
art: {vessel: basket, plating: beside, base: flatbread, sauce: chunky red, toppings: [potato, carrot, green_beans]}
ingredients:
  - 2 red_onion | hachés | chopped
  - 3 tbsp niter_kibbeh
  - 1 tbsp berbere
  - 2 clove garlic | pilé | crushed
  - 3 potato | en cubes | cubed
  - 3 carrot | en rondelles | sliced
  - 250 g green_beans | en tronçons | cut short
  - 3 tbsp tomato_paste
  - 450 ml water
  - 6 injera for_starch
  - salt
steps:
  - fr: Laissez les oignons s’attendrir 8 min dans le niter kibbeh, puis rougissez-les avec le berbéré et l’ail.
    en: Let the onions soften in the niter kibbeh for 8 min, then redden them with the berbere and garlic.
  - fr: Enrobez de cette base les pommes de terre, les carottes et les haricots verts, 5 min en remuant.
    en: Coat the potatoes, carrots and green beans in this base, stirring for 5 min.
  - fr: Ajoutez le concentré de tomate, l’eau et du sel. Cuisez 25 min à demi couvert, jusqu’à ce que les carottes soient tendres et la sauce courte.
    en: Add the tomato purée, water and salt. Cook half covered for 25 min, until the carrots are tender and little sauce remains.
  - fr: Servez sur les injeras.
    en: Serve on the injera.
    for_starch: true
