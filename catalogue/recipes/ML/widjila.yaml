title: {fr: Widjila, en: Widjila}
aliases: [wudjila, wijila]
summary:
  fr: Petits pains à la vapeur de Tombouctou, trempés dans une sauce de bœuf à la cannelle les jours de fête.
  en: Timbuktu’s steamed buns, dipped in a cinnamon beef sauce on feast days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 135
festive: true
frequency: regional
occasions: [ceremony, eid_fitr, iftar]
keeps: 3
freezes: true
starch: {side: ml-widjila-nature, dish: {fr: Sauce de bœuf à la cannelle, en: Beef and cinnamon sauce}, alternatives: [ci-riz-blanc, sn-pain, ma-couscous-nature]}
art: {vessel: clay, plating: beside, base: ball white, sauce: smooth rust, toppings: [meat]}
ingredients:
  - 380 g wheat_flour for_starch
  - 1.5 tsp dried_yeast for_starch
  - 1 tsp salt for_starch | pour la pâte | for the dough
  - 230 ml water for_starch | tiède, pour la pâte | lukewarm, for the dough
  - 500 g beef | en cubes | cubed
  - 3 tbsp vegetable_oil
  - 3 onion | hachés | chopped
  - 4 tomato | mixées | puréed
  - 3 clove garlic | pilé | pounded
  - 30 g dates optional | dénoyautées, écrasées | stoned and mashed
  - 1 tsp cumin
  - 1 tsp aniseed | moulu | ground
  - 1 cinnamon_stick
  - 2 bay_leaf
  - salt
steps:
  - fr: Dorez le bœuf et les oignons 12 min dans l’huile. Ajoutez les tomates, l’ail, les dattes, le cumin, l’anis, la cannelle, le laurier, du sel et de l’eau à hauteur ; laissez mijoter 1 h 15 à couvert.
    en: Brown the beef and onions in the oil for 12 min. Add the tomatoes, garlic, dates, cumin, aniseed, cinnamon, bay leaves, salt and water to cover; simmer, covered, for 1 h 15.
  - fr: Pendant ce temps, pétrissez la farine avec la levure, l’eau tiède et le sel mesuré 10 min. Couvrez et laissez doubler 1 h.
    en: Meanwhile, knead the flour with the yeast, warm water and measured salt for 10 min. Cover and leave to double for 1 h.
    for_starch: true
  - fr: Façonnez des boules de pâte de la taille d’un œuf et laissez-les regonfler 15 min.
    en: Shape the dough into egg-sized balls and let them puff again for 15 min.
    for_starch: true
  - fr: Espacez-les dans un panier vapeur huilé et cuisez 20 min sans soulever le couvercle ; elles doivent rebondir sous le doigt.
    en: Space them in an oiled steamer and cook for 20 min without lifting the lid; they should spring back when pressed.
    for_starch: true
  - fr: Servez les pains brûlants autour de la sauce.
    en: Serve the buns piping hot around the sauce.
    for_starch: true
