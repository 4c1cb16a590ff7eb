title: {fr: Tagen macarona, en: Tagen macarona}
aliases: [طاجن مكرونة]
summary:
  fr: Pâtes à la viande grillées en terrine individuelle et retournées dans l’assiette, chez le marchand de kochari.
  en: Pasta and mince scorched in individual pots and upturned onto the plate at the koshari shop.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: clay, plating: pool, base: macaroni rust, toppings: [chilli]}
ingredients:
  - 320 g macaroni
  - 250 g minced_beef
  - 1 onion | haché | chopped
  - 4 clove garlic | pilées | crushed
  - 1 tbsp vinegar
  - 6 tomato | mixées | blended
  - 1 tsp cumin
  - 0.5 tsp chilli_powder optional
  - 1 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites rissoler le bœuf haché et l’oignon 8 min dans l’huile, et répartissez-les au fond de petits plats à four.
    en: Brown the minced beef and onion in the oil for 8 min, and share between small ovenproof pots.
  - fr: Dans la même poêle, faites bouillir 10 min l’ail, le vinaigre, les tomates, le cumin, le piment et du sel.
    en: In the same pan, boil the garlic, vinegar, tomatoes, cumin, chilli and salt for 10 min.
  - fr: Pendant ce temps, précuisez les macaronis 6 min. Mêlez-les à la sauce et tassez sur la viande.
    en: Meanwhile, parboil the macaroni for 6 min. Stir into the sauce and pack onto the meat.
  - fr: Enfournez 18 min à 240 °C (four préchauffé), jusqu’à ce que les pointes noircissent, et retournez sur les assiettes.
    en: Bake in a preheated oven at 240 °C for 18 min, until the tips blacken, and turn out onto plates.
