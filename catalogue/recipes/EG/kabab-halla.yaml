title: {fr: Kabab halla, en: Kabab halla}
summary:
  fr: Bœuf fondu dans son poids d’oignons jusqu’à une sauce brune, le ragoût des déjeuners d’invités.
  en: Beef melted with its own weight of onions into a brown gravy, the stew for lunch guests.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 130
art: {vessel: clay, plating: beside, base: rice, sauce: onion brown, toppings: [meat]}
ingredients:
  - 650 g beef | en cubes | cubed
  - 5 onion | émincés | sliced
  - 2 tbsp ghee
  - 4 cardamom
  - 2 bay_leaf
  - 1 tsp black_pepper
  - 300 g short_grain_rice
  - salt
steps:
  - fr: Faites croûter le bœuf 10 min dans le ghee très chaud.
    en: Sear the beef in the very hot ghee for 10 min, until crusted.
  - fr: Ajoutez oignons, cardamome, laurier et poivre, et remuez 15 min en grattant les sucs.
    en: Add the onions, cardamom, bay leaves and pepper, and stir for 15 min, scraping up the residue.
  - fr: Salez, mouillez d’eau à mi-hauteur et laissez confire 1 h 35 à couvert, jusqu’à ce que les oignons aient disparu.
    en: Season, add water to come halfway up and stew, covered, for 1 h 35, until the onions have dissolved.
  - fr: Pendant ce temps, rincez le riz et faites-le gonfler 18 min dans de l’eau salée juste à couvert, pour recevoir la sauce.
    en: Meanwhile, rinse the rice and steam it for 18 min in just enough salted water to cover, ready for the gravy.
