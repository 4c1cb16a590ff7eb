title: {fr: Wali nyama, en: Wali nyama}
aliases: [rosti ya nyama, mchuzi wa nyama]
summary:
  fr: Bœuf en sauce tomate épaisse, riz et légumes verts, l’assiette complète des cantines de marché.
  en: Beef in a thick tomato gravy with rice and greens, the full plate at market canteens.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
art: {vessel: clay, plating: beside, base: rice, sauce: chunky rust, toppings: [meat, leaves]}
ingredients:
  - 500 g beef | en dés | diced
  - 20 g ginger | pilé | crushed
  - 1 lime
  - 2 onion | émincés | sliced
  - 2 tbsp vegetable_oil
  - 4 tomato | râpées | grated
  - 1 carrot | râpée | grated
  - 300 g rice
  - 250 g amaranth_leaves
  - salt
steps:
  - fr: Couvrez tout juste le bœuf d’eau, avec le gingembre, le jus du citron vert et du sel, et cuisez 50 min à couvert.
    en: Barely cover the beef with water, add the ginger, lime juice and salt, and cook with a lid for 50 min.
  - fr: Faites rissoler les oignons et la viande égouttée 8 min dans l’huile.
    en: Brown the onions and drained meat in the oil for 8 min.
  - fr: Ajoutez les tomates, la carotte et le jus de cuisson, et laissez réduire 20 min, jusqu’à ce que la sauce colle aux morceaux.
    en: Add the tomatoes, carrot and cooking liquid, and reduce for 20 min, until the sauce sticks to the pieces.
  - fr: Pendant ce temps, cuisez le riz 17 min dans deux fois son volume d’eau, et les feuilles d’amarante 5 min à la vapeur. Servez en tas séparés.
    en: Meanwhile, cook the rice for 17 min in twice its volume of water, and steam the amaranth leaves for 5 min. Serve in separate heaps.
