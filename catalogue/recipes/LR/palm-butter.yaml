title: {fr: Palm butter, en: Palm butter}
summary:
  fr: Crème de noix de palme réduite jusqu’à napper, au poulet et aux crustacés, la fierté des Kru et des Grebo.
  en: Palm nut cream reduced until it coats, with chicken and shellfish, the pride of the Kru and Grebo.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 85
festive: true
frequency: everyday
keeps: 2
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Palm butter, en: Palm butter}, alternatives: [sl-foofoo, lr-dumboy]}
art: {vessel: clay, plating: beside, base: rice, sauce: creamy rust red, toppings: [crab, prawn, drumstick]}
ingredients:
  - 650 g palm_nut_pulp
  - 800 g chicken | en morceaux | in pieces
  - 2 crab optional | nettoyés, en quartiers | cleaned and quartered
  - 250 g prawns optional
  - 1 onion | pilé | pounded
  - 2 scotch_bonnet optional | pilés | pounded
  - 3 sprig scent_leaf
  - 1.1 l water
  - 480 g rice for_starch
  - salt
steps:
  - fr: Mettez à froid dans une marmite la pulpe de noix de palme, l’eau, le poulet, l’oignon, les piments et du sel. Faites bouillir 45 min sans couvrir.
    en: Put the palm nut pulp, water, chicken, onion, Scotch bonnets and salt in a cold pot. Boil uncovered for 45 min.
  - fr: Ajoutez les crabes et le basilic africain et laissez réduire encore 20 min, en remuant, jusqu’à ce que la sauce tienne à la cuillère.
    en: Add the crabs and scent leaf and reduce for another 20 min, stirring, until the sauce clings to the spoon.
  - fr: Pendant ce temps, faites cuire le riz 16 min dans beaucoup d’eau salée et laissez-le sécher dans sa passoire.
    en: Meanwhile, cook the rice in lots of salted water for 16 min and let it dry in its colander.
    for_starch: true
  - fr: Pochez les crevettes 5 min dans la sauce.
    en: Poach the prawns in the sauce for 5 min.
