title: {fr: Wali nyama, en: Wali nyama}
aliases: [rosti ya nyama, mchuzi wa nyama]
summary:
  fr: Bœuf en sauce tomate épaisse, riz et légumes verts, l’assiette complète des cantines de marché.
  en: Beef in a thick tomato gravy with rice and greens, the full plate at market canteens.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
goes_with: [ke-kachumbari]
starch: {side: tz-wali-mweupe, dish: {fr: Mchuzi wa nyama, en: Mchuzi wa nyama}, alternatives: [ke-ugali, tz-wali-wa-nazi]}
art: {vessel: clay, plating: beside, base: rice, sauce: chunky rust, toppings: [meat, leaves]}
ingredients:
  - 500 g beef | en dés | diced
  - 20 g ginger | pilé | crushed
  - 1 lime
  - 2 onion | émincés | sliced
  - 2 tbsp vegetable_oil
  - 4 tomato | râpées | grated
  - 1 carrot | râpée | grated
  - 300 g rice for_starch
  - 250 g amaranth_leaves
  - salt
steps:
  - fr: Couvrez tout juste le bœuf d’eau, avec le gingembre, le jus du citron vert et du sel, et cuisez 50 min à couvert.
    en: Barely cover the beef with water, add the ginger, lime juice and salt, and cook with a lid for 50 min.
  - fr: Faites rissoler les oignons et la viande égouttée 8 min dans l’huile.
    en: Brown the onions and drained meat in the oil for 8 min.
  - fr: Ajoutez les tomates, la carotte et le jus de cuisson, et laissez réduire 20 min, jusqu’à ce que la sauce colle aux morceaux.
    en: Add the tomatoes, carrot and cooking liquid, and reduce for 20 min, until the sauce sticks to the pieces.
  - fr: Pendant ce temps, cuisez le riz 17 min à couvert, à feu doux, dans deux fois son volume d’eau salée.
    en: Meanwhile, cook the rice gently under a lid for 17 min in twice its volume of salted water.
    for_starch: true
  - fr: Passez les feuilles d’amarante 5 min à la vapeur et servez-les à côté de la viande.
    en: Steam the amaranth leaves for 5 min and serve them beside the meat.
