title: {fr: Bowa à l’arachide, en: Bowa with groundnuts}
aliases: [bowa wotendera, bowa]
summary:
  fr: Les champignons vendus au bord des routes en décembre, ici de culture, dans une sauce d’arachide sans huile.
  en: The mushrooms sold by the roadside in December, cultivated ones here, in an oil-free groundnut sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: sometimes
keeps: 2
freezes: true
starch: {side: mw-nsima, dish: {fr: Bowa à l’arachide, en: Bowa with groundnuts}, alternatives: [tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball, sauce: creamy beige, toppings: [mushroom, tomato]}
ingredients:
  - 600 g mushroom | de culture, en lamelles épaisses | cultivated, thickly sliced
  - 200 ml water
  - 2 tomato | en dés | diced
  - 3 spring_onion | émincés | sliced
  - 80 g peanut_flour
  - 1.1 l water for_starch | pour le nsima | for the nsima
  - 320 g maize_flour for_starch
  - salt
steps:
  - fr: Cuisez les champignons 10 min à couvert dans l’eau salée ; ils vont doubler le volume du jus.
    en: Cook the mushrooms in the salted water for 10 min, covered; they will double the amount of liquid.
  - fr: Ajoutez les tomates et les oignons verts, puis la poudre d’arachide en pluie.
    en: Add the tomatoes and spring onions, then sprinkle in the ground peanuts.
  - fr: Laissez épaissir 16 min à petit feu, en tournant de temps à autre.
    en: Let it thicken on a low flame for 16 min, with an occasional stir.
  - fr: Pendant ce temps, amenez l’eau à ébullition avec le tiers de la farine de maïs, en remuant. Après 10 min, raffermissez le nsima avec ce qui reste et battez-le 6 min.
    en: Meanwhile, stir the water to the boil with a third of the maize flour. After 10 min, firm the nsima with what is left and beat it for 6 min.
    for_starch: true
