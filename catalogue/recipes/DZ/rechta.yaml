title: {fr: Rechta, en: Rechta}
aliases: [rechta algéroise, reshta, رشتة]
summary:
  fr: Fines nouilles cuites à la vapeur, poulet et navets en sauce blanche, le plat algérois du Mouloud et de l’Achoura.
  en: Fine steamed noodles with chicken and turnips in a white broth, cooked in Algiers for Mawlid and Ashura.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 150
festive: true
frequency: sometimes
occasions: [eid_fitr, ceremony]
keeps: 2
goes_with: [ma-lben]
art: {vessel: clay, plating: crown, base: noodles cream, toppings: [drumstick, potato white, chickpeas], finish: spice}
ingredients:
  - 300 g fine_semolina
  - 200 g wheat_flour
  - 40 g cornflour
  - 1.3 kg chicken | découpé | jointed
  - 2 onion | râpés | grated
  - 5 turnip | en longs quartiers | in long wedges
  - 1 tin tinned_chickpeas | égouttés | drained
  - 2 tbsp vegetable_oil
  - 2 tbsp smen
  - 1 tsp cinnamon
  - 1 tsp black_pepper
  - 1 tsp salt | pour la pâte | for the dough
  - 1.5 tsp salt | pour le bouillon | for the broth
steps:
  - fr: Pétrissez semoule, farine et sel avec un peu moins de la moitié de leur poids d’eau, pour une pâte très ferme. Couvrez et attendez 30 min.
    en: Knead the semolina, flour and salt with a little under half their weight of water, to make a very firm dough. Cover and wait 30 min.
  - fr: Abaissez-la en bandes de 1 mm en poudrant de fécule, laissez sécher 15 min, puis taillez des nouilles aussi fines que possible.
    en: Roll it into 1 mm sheets, dusting with cornflour, dry them for 15 min, then cut the finest noodles you can.
  - fr: Faites revenir le poulet 10 min à feu doux dans la moitié de l’huile avec les oignons, la cannelle, le poivre et du sel. Couvrez largement d’eau et cuisez 20 min.
    en: Turn the chicken over low heat for 10 min in half the oil with the onions, cinnamon, pepper and salt. Cover well with water and cook for 20 min.
  - fr: Ajoutez navets et pois chiches et poursuivez 25 min, jusqu’à ce que le jus du poulet soit clair.
    en: Add the turnips and chickpeas and carry on for 25 min, until the chicken juices run clear.
  - fr: Pendant ce temps, enduisez les nouilles du reste d’huile et cuisez-les 10 min à la vapeur. Aspergez-les d’eau, démêlez-les et remettez-les 10 min.
    en: Meanwhile, toss the noodles in the remaining oil and steam for 10 min. Sprinkle with water, untangle and steam for another 10 min.
  - fr: Mêlez-y le smen, mouillez de bouillon et disposez poulet et légumes par-dessus.
    en: Work in the smen, ladle on some broth and arrange the chicken and vegetables on top.
