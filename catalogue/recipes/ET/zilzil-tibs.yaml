title: {fr: Zilzil tibs, en: Zilzil tibs}
summary:
  fr: Longues lanières de bœuf frites à sec et trempées dans la moutarde, spécialité des boucheries-restaurants.
  en: Long strips of beef fried dry and dipped in mustard, a speciality of butchers’ restaurants.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 1
starch: {side: et-injera-achetee, dish: {fr: Zilzil tibs, en: Zilzil tibs}, alternatives: [et-injera, et-dabo]}
art: {vessel: plate, plating: pile, sauce: smooth yellow, toppings: [meat dark_brown, onion, roll beige]}
ingredients:
  - 1 tbsp mustard_seeds
  - 2 tbsp vegetable_oil
  - 3 tbsp water
  - 650 g beef_steak
  - 1 onion | en rondelles | in rings
  - 1 tbsp niter_kibbeh
  - 1 tsp mitmita optional
  - 6 injera for_starch
  - salt
steps:
  - fr: Broyez les graines de moutarde avec l’eau, un filet d’huile et du sel pour faire une sauce lisse.
    en: Grind the mustard seeds with the water, a trickle of the oil and salt to a smooth dip.
  - fr: Découpez le bœuf en zigzag pour obtenir de longs rubans de la largeur d’un doigt.
    en: Cut the beef in a zigzag to open it into long, finger-wide ribbons.
  - fr: Faites-les frire 12 min à feu vif dans le reste de l’huile, jusqu’à ce que le jus disparaisse et que les bords croustillent.
    en: Fry them in the remaining oil over high heat for 12 min, until the juices vanish and the edges crisp.
  - fr: Ajoutez l’oignon et le niter kibbeh, salez et faites sauter 3 min.
    en: Add the onion and niter kibbeh, season and toss for 3 min.
  - fr: Présentez avec la sauce et un petit tas de mitmita.
    en: Set out with the dip and a little heap of mitmita.
  - fr: Servez avec les injeras.
    en: Serve with the injera.
    for_starch: true
