title: {fr: Tajine d’agneau aux fèves, en: Lamb and broad bean tagine}
aliases: [lham bel foul, طاجين اللحم بالفول]
summary:
  fr: Agneau et fèves nouvelles à la coriandre, cuisinés dès les premières récoltes de mars.
  en: Lamb and new broad beans with coriander, cooked from the first March pickings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 115
frequency: sometimes
keeps: 3
freezes: true
goes_with: [ma-salade-marocaine]
starch: {side: ma-pain-rond, dish: {fr: Tajine d’agneau aux fèves, en: Lamb and broad bean tagine}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: clear khaki, toppings: [beans green, meat, lime yellow]}
ingredients:
  - 700 g lamb
  - 600 g fresh_broad_beans
  - 1 onion | haché | chopped
  - 4 clove garlic | haché | chopped
  - 1 bunch fresh_coriander | hachée | chopped
  - 0.5 preserved_lemon | en lanières | in strips
  - 1 tsp ground_ginger
  - 1 tsp turmeric
  - 1 tbsp olive_oil
  - 600 ml water
  - 320 g round_bread for_starch
  - salt
steps:
  - fr: Faites suer l’agneau 10 min avec l’huile, l’oignon, le gingembre, le curcuma et du sel. Ajoutez l’eau et laissez mijoter 1 h 10 à couvert et à feu doux.
    en: Sweat the lamb for 10 min with the oil, onion, ginger, turmeric and salt. Add the water and simmer, covered, over low heat for 1 h 10.
  - fr: Pendant ce temps, retirez le germe des fèves et fendez leur peau pour que la sauce y entre.
    en: Meanwhile, nip the tips off the broad beans and slit their skins so that the sauce can get in.
  - fr: Versez-les sur la viande avec l’ail et la coriandre et cuisez 20 min à petits bouillons.
    en: Tip them over the meat with the garlic and coriander and cook at a gentle bubble for 20 min.
  - fr: Ajoutez le citron confit et faites épaissir la sauce 5 min à découvert en secouant la cocotte.
    en: Add the preserved lemon and thicken the sauce, uncovered, for 5 min, shaking the pot.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true
