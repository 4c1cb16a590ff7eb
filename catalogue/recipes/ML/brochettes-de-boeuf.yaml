title: {fr: Pain-brochettes de Bamako, en: Bamako beef skewers in bread}
summary:
  fr: Brochettes de zébu à l’ail, tirées de leur pique dans un morceau de pain, du matin à la nuit.
  en: Garlicky zebu skewers pulled off the stick into a length of bread, from morning until night.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 0
goes_with: [ml-lemouroudji]
same_as: ci-pain-brochettes
art: {vessel: board, plating: beside, base: baguette, toppings: [skewer, onion, cucumber]}
ingredients:
  - 450 g beef_steak | en petits cubes | in small cubes
  - 3 clove garlic
  - 2 tbsp parsley
  - 0.5 tsp black_pepper
  - 1 tbsp vegetable_oil
  - 1 onion | émincé | sliced
  - 0.5 cucumber | en dés | diced
  - 1 tbsp vinegar
  - 1.5 baguette
  - salt
steps:
  - fr: Pilez l’ail, le persil, le poivre et du sel, ajoutez l’huile et laissez-y mariner le bœuf 10 min.
    en: Pound the garlic, parsley, pepper and salt, add the oil and marinate the beef in it for 10 min.
  - fr: Pendant ce temps, faites mariner l’oignon et le concombre dans le vinaigre.
    en: Meanwhile, steep the onion and cucumber in the vinegar.
  - fr: Embrochez la viande bien serrée et grillez-la 8 min sur des braises ardentes ou une poêle-gril, en la retournant.
    en: Skewer the meat tightly and grill it over fierce embers or on a griddle for 8 min, turning.
  - fr: Refermez un morceau de baguette sur chaque brochette, tirez la pique et ajoutez les crudités.
    en: Close a piece of baguette around each skewer, pull out the stick and add the salad.
