title: {fr: Kabab halla, en: Kabab halla}
aliases: [كباب حلة]
summary:
  fr: Bœuf fondu dans son poids d’oignons jusqu’à une sauce brune, le ragoût des déjeuners d’invités.
  en: Beef melted with its own weight of onions into a brown gravy, the stew for lunch guests.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 140
frequency: sometimes
occasions: [eid_adha]
keeps: 3
freezes: true
goes_with: [eg-salata-baladi]
starch: {side: eg-roz-abyad, dish: {fr: Kabab halla, en: Kabab halla}, alternatives: [eg-roz-bil-shareya, eg-pain-baladi]}
art: {vessel: clay, plating: beside, base: rice, sauce: onion brown, toppings: [meat]}
ingredients:
  - 650 g beef | en cubes | cubed
  - 5 onion | émincés | sliced
  - 2 tbsp ghee
  - 4 cardamom | gousses | pods
  - 2 bay_leaf
  - 1 tsp black_pepper
  - 300 g short_grain_rice for_starch
  - salt
steps:
  - fr: Saisissez le bœuf 10 min dans le ghee très chaud, jusqu’à ce qu’il soit bien coloré.
    en: Sear the beef in the very hot ghee for 10 min, until well browned.
  - fr: Ajoutez les oignons, la cardamome, le laurier et le poivre, et remuez 15 min en grattant les sucs.
    en: Add the onions, cardamom, bay leaves and pepper, and stir for 15 min, scraping up the residue.
  - fr: Salez, mouillez d’eau à mi-hauteur et laissez confire 1 h 35 à couvert, jusqu’à ce que les oignons aient disparu.
    en: Season, add water to come halfway up and stew, covered, for 1 h 35, until the onions have dissolved.
  - fr: Pendant ce temps, rincez le riz et faites-le gonfler 18 min à couvert dans une fois et demie son volume d’eau salée. Nappez-le de viande et de sauce.
    en: Meanwhile, rinse the rice and steam it, covered, for 18 min in one and a half times its volume of salted water. Spoon the meat and gravy over it.
    for_starch: true
