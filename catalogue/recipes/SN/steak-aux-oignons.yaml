title: {fr: Bifteck aux oignons, en: Tangana steak and onions}
summary:
  fr: Fines tranches de bœuf poivrées et oignons sautés à la minute, servis le soir avec du pain.
  en: Thin peppery slices of beef with onions fried to order, served in the evening with bread.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 25
frequency: sometimes
keeps: 0
starch: {side: sn-pain, dish: {fr: Bifteck aux oignons, en: Tangana steak and onions}, alternatives: [ma-frites]}
art: {vessel: plate, plating: beside, base: baguette, sauce: onion brown, toppings: [meat, leaves light_green]}
ingredients:
  - 480 g beef_steak
  - 3 clove garlic | pilé | pounded
  - 1 tsp black_pepper
  - 1 tbsp mustard
  - 1.5 tbsp vegetable_oil
  - 3 onion | émincés | sliced
  - 1.5 tbsp vinegar
  - 0.5 lettuce
  - 1 baguette for_starch
  - salt
steps:
  - fr: Aplatissez les steaks de bœuf au pilon et tartinez-les d’ail, de poivre, de moutarde et de sel.
    en: Beat the beef steaks thin with a pestle and smear them with the garlic, pepper, mustard and salt.
  - fr: Saisissez-les 2 min par face dans l’huile très chaude et gardez-les entre deux assiettes.
    en: Sear them in the very hot oil for 2 min a side and keep them between two plates.
  - fr: Jetez les oignons dans la poêle et faites-les sauter 8 min. Ajoutez le vinaigre, un peu d’eau et le jus rendu par la viande.
    en: Throw the onions into the pan and fry for 8 min. Add the vinegar, a little water and the resting juices.
  - fr: Posez la viande sur la laitue et couvrez d’oignons.
    en: Lay the meat on the lettuce and cover with onions.
  - fr: Présentez la baguette à côté.
    en: Serve the baguette alongside.
    for_starch: true
