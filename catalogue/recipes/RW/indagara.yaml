title: {fr: Indagara et ubugali, en: Indagara with ubugali}
aliases: [isosi y’indagara, injanga]
summary:
  fr: Petits poissons séchés frits puis mijotés à la tomate et à l’arachide, la sauce bon marché de la pâte de manioc.
  en: Small dried fish fried, then simmered with tomato and peanut, the cheap sauce for cassava paste.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
frequency: everyday
keeps: 2
freezes: true
starch: {side: rw-ubugali, dish: {fr: Indagara en sauce, en: Indagara in sauce}, alternatives: [rw-kawunga, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball beige, sauce: creamy orange, toppings: [small_fish]}
ingredients:
  - 120 g dried_small_fish
  - 2 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 3 tomato | hachées | chopped
  - 2 african_aubergine | en lamelles | sliced
  - 50 g peanut_flour
  - 450 ml water
  - 800 ml water for_starch | pour l’ubugali | for the ubugali
  - 320 g cassava_flour for_starch
  - salt
steps:
  - fr: Ôtez la tête des petits poissons séchés, qui est amère, et laissez-les 5 min dans de l’eau chaude avant de les égoutter.
    en: Pinch the heads off the small dried fish, as they are bitter, and leave them in hot water for 5 min before draining.
  - fr: Faites-les raidir 4 min dans l’huile, puis ajoutez l’oignon, les tomates et les aubergines pour 6 min.
    en: Fry them stiff in the oil for 4 min, then add the onion, tomatoes and aubergines for 6 min.
  - fr: Versez la poudre d’arachide diluée dans l’eau et laissez bouillotter 20 min. Goûtez avant de saler.
    en: Pour in the ground peanuts thinned with the water and let it bubble gently for 20 min. Taste before adding salt.
  - fr: Pendant ce temps, faites bouillir l’eau de l’ubugali, noyez-y la farine de manioc et travaillez 8 min à feu doux, en une boule élastique.
    en: Meanwhile, boil the water for the ubugali, sink the cassava flour into it and work for 8 min on low heat, to an elastic ball.
    for_starch: true
