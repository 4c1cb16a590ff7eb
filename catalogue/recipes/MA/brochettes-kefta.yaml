title: {fr: Brochettes de kefta, en: Kefta skewers}
aliases: [kefta mechouia, kefta grillée, كفتة مشوية]
summary:
  fr: Viande hachée à la menthe et au cumin, grillée avec des tomates comme chez les bouchers du bord des routes.
  en: Mince with mint and cumin, grilled with tomatoes the way roadside butchers do it.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
goes_with: [ma-salade-marocaine, ma-the-menthe, ma-frites]
starch: {side: ma-pain-rond, dish: {fr: Brochettes de kefta, en: Kefta skewers}, alternatives: [dz-baguette, ma-frites]}
art: {vessel: plate, plating: beside, base: loaf, toppings: [skewer brown, tomato, onion]}
ingredients:
  - 550 g minced_beef
  - 1 onion | râpé et pressé | grated and squeezed
  - 0.5 bunch parsley | haché | chopped
  - 4 sprig mint | hachée | chopped
  - 2 tsp cumin
  - 2 tsp paprika
  - 1 pinch cinnamon
  - 4 tomato | coupées en deux | halved
  - 400 g round_bread for_starch
  - 1 tsp salt
steps:
  - fr: Malaxez 3 min le bœuf haché avec l’oignon, le persil, la menthe, le cumin, le paprika, la cannelle et le sel, jusqu’à ce qu’il colle.
    en: Work the minced beef for 3 min with the onion, parsley, mint, cumin, paprika, cinnamon and salt, until tacky.
  - fr: Pressez-le en petits boudins autour de brochettes plates pendant que le gril chauffe.
    en: Squeeze it into short fingers around flat skewers while the grill heats.
  - fr: Grillez 10 min à feu vif en tournant, les tomates à côté, jusqu’à ce que le cœur ne soit plus rose.
    en: Grill over high heat for 10 min, turning, with the tomatoes alongside, until no longer pink inside.
  - fr: Servez les brochettes avec la tomate grillée.
    en: Serve the skewers with the grilled tomato.
  - fr: Pincez chaque brochette dans un morceau de pain et tirez la tige.
    en: Grip each skewer in a piece of bread and pull out the rod.
    for_starch: true
