title: {fr: Wara enab, en: Wara enab}
aliases: [mahshi warak enab, feuilles de vigne farcies, محشي ورق عنب]
summary:
  fr: Feuilles de vigne roulées fin comme le petit doigt, citronnées et servies chaudes aux invités.
  en: Vine leaves rolled as thin as a little finger, sharp with lemon and served hot to guests.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 140
festive: true
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 1
freezes: true
art: {vessel: plate, plating: pile, sauce: creamy white, toppings: [roll dark_green, lime yellow]}
ingredients:
  - 250 g vine_leaves
  - 320 g short_grain_rice
  - 2 onion
  - 3 tomato | râpées | grated
  - 1 bunch parsley | haché | chopped
  - 2 tsp dried_mint
  - 4 tbsp vegetable_oil
  - 2 lemon
  - 550 ml water
  - 250 g yoghurt optional
  - 1 tsp salt | pour la farce | for the filling
  - salt
steps:
  - fr: Ébouillantez les feuilles de vigne 2 min et coupez leur queue.
    en: Scald the vine leaves for 2 min and snip off the stalks.
  - fr: Râpez la moitié des oignons dans le riz lavé, avec les tomates, le persil, la menthe, l’huile et le sel mesuré. Tranchez les autres au fond d’une casserole.
    en: Grate half the onions into the washed rice, with the tomatoes, parsley, mint, oil and measured salt. Slice the others into the bottom of a pan.
  - fr: Garnissez chaque feuille côté nervures, repliez les bords et roulez. Rangez en cercles et lestez d’une assiette.
    en: Fill each leaf on its veined side, fold in the edges and roll. Arrange in circles and weigh down with a plate.
  - fr: Ajoutez l’eau et cuisez 40 min à petit feu. Arrosez du jus des citrons et prolongez de 10 min, jusqu’à ce que les feuilles fondent sous la dent.
    en: Add the water and cook on a low flame for 40 min. Pour on the lemon juice and cook it for 10 min more, until the leaves are tender to the bite.
  - fr: Présentez avec le yaourt légèrement salé.
    en: Set out with the lightly salted yoghurt.
