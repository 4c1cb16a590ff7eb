title: {fr: Poulet à la confiture de tomates, en: Chicken with sweet tomato jam}
aliases: [djaj maticha maasla, djaj matisha mesla, دجاج بمطيشة معسلة]
summary:
  fr: Poulet nappé de tomates longuement confites au miel et à la cannelle, un plat pour recevoir.
  en: Chicken coated in tomatoes slowly candied with honey and cinnamon, a dish for company.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Poulet à la confiture de tomates, en: Chicken with sweet tomato jam}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: smooth crimson, toppings: [drumstick, almond], finish: sesame}
ingredients:
  - 1 kg chicken | en morceaux | in pieces
  - 1.3 kg tomato | pelées, épépinées et concassées | peeled, seeded and chopped
  - 1 onion | râpé | grated
  - 1 tsp ground_ginger
  - 1 pinch saffron
  - 1.5 tsp cinnamon
  - 3 tbsp honey
  - 1 tbsp sesame_seeds optional | grillées | toasted
  - 2 tbsp vegetable_oil
  - 350 g round_bread for_starch
  - salt
steps:
  - fr: Faites blondir le poulet 8 min dans l’huile avec l’oignon, le gingembre, le safran et du sel.
    en: Lightly brown the chicken in the oil for 8 min with the onion, ginger, saffron and salt.
  - fr: Ajoutez les tomates, couvrez et cuisez 40 min à feu doux, sans ajouter d’eau. Retirez le poulet quand il rend un jus clair.
    en: Add the tomatoes, cover and cook over low heat for 40 min, without adding water. Take out the chicken when its juices run clear.
  - fr: Desséchez les tomates 25 min à feu assez vif, puis ajoutez le miel et la cannelle et remuez 8 min, jusqu’à obtenir une confiture sombre.
    en: Dry out the tomatoes over fairly high heat for 25 min, then add the honey and cinnamon and stir for 8 min to a dark jam.
  - fr: Réchauffez-y le poulet 5 min et semez le sésame.
    en: Warm the chicken in it for 5 min and sprinkle with the sesame.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
