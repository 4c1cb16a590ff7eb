title: {fr: Marake kaloune, en: Marake kaloune}
aliases: [ragoût de poisson aux gombos]
summary:
  fr: Ragoût de poisson aux gombos, à l’aubergine et au tamarin, cuisiné sur le golfe de Tadjourah.
  en: A fish stew with okra, aubergine and tamarind, cooked along the Gulf of Tadjoura.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 2
starch: {side: mu-riz-blanc, dish: {fr: Marake kaloune, en: Marake kaloune}, alternatives: [sn-pain]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky rust, toppings: [fish_steak, okra, aubergine]}
ingredients:
  - 700 g sea_bream | en tronçons | in thick pieces
  - 2 onion | émincés | sliced
  - 2 potato | en cubes | cubed
  - 1 aubergine | en cubes | cubed
  - 150 g okra
  - 2 tomato | hachées | chopped
  - 3 clove garlic | pilé | crushed
  - 25 g tamarind
  - 500 ml water | chaude | hot
  - 3 tbsp vegetable_oil
  - 280 g basmati_rice for_starch
  - salt
steps:
  - fr: Malaxez le tamarin dans l’eau et filtrez.
    en: Squeeze the tamarind in the water and strain.
  - fr: Faites revenir les oignons, les pommes de terre, l’aubergine et les gombos 10 min dans l’huile. Ajoutez les tomates, l’ail, l’eau de tamarin et du sel, et cuisez 15 min.
    en: Fry the onions, potatoes, aubergine and okra in the oil for 10 min. Add the tomatoes, garlic, tamarind water and salt, and cook for 15 min.
  - fr: Nichez la daurade entre les légumes, couvrez et laissez-la blanchir jusqu’à l’arête, 15 min à feu doux.
    en: Nestle the sea bream among the vegetables, cover and let it turn white to the bone, 15 min on low heat.
  - fr: Pendant ce temps, étuvez le riz 14 min dans une fois et demie son volume d’eau salée et servez-le à part.
    en: Meanwhile, steam the rice for 14 min in one and a half times its volume of salted water and serve it separately.
    for_starch: true
