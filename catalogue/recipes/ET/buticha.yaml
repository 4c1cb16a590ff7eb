title: {fr: Buticha, en: Buticha}
aliases: [butecha]
summary:
  fr: Farine de pois chiche cuite puis émiettée au citron, surnommée « œufs brouillés du jeûne ».
  en: Chickpea flour cooked, then crumbled with lemon, nicknamed “fasting scrambled eggs”.
type: starter
servings: 4
minutes: 50
frequency: sometimes
keeps: 2
art: {vessel: clay, plating: pool, sauce: minced yellow, toppings: [chilli green, onion purple]}
ingredients:
  - 120 g chickpea_flour
  - 400 ml water
  - 1.5 tbsp vegetable_oil
  - 1 lemon
  - 1 red_onion | haché fin | finely chopped
  - 2 green_chilli optional | épépinés, hachés | deseeded and chopped
  - salt
steps:
  - fr: Délayez la farine de pois chiche dans l’eau salée et cuisez 12 min à feu moyen en battant, jusqu’à obtenir une pâte très épaisse.
    en: Whisk the chickpea flour into the salted water and beat over medium heat for 12 min, until very thick.
  - fr: Étalez sur une assiette et laissez prendre 30 min au frais.
    en: Spread on a plate and leave to set in the fridge for 30 min.
  - fr: Émiettez à la fourchette avec l’huile, le jus du citron, l’oignon et les piments verts.
    en: Crumble with a fork, working in the oil, lemon juice, onion and green chillies.
