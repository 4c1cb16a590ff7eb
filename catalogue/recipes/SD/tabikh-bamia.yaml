title: {fr: Tabikh bamia, en: Tabeekh bamia}
aliases: [bamia matboukha, طبيخ بامية]
summary:
  fr: Petits gombos entiers, d’abord rissolés puis mijotés avec du bœuf et de la tomate, la version rouge de la bamia soudanaise.
  en: Small whole okra, fried first and then stewed with beef and tomato, the red version of Sudanese bamia.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 90
frequency: everyday
keeps: 3
freezes: true
starch: {side: eg-pain-baladi, dish: {fr: Tabikh bamia, en: Tabeekh bamia}, alternatives: [sd-kisra, eg-roz-abyad]}
art: {vessel: enamel, plating: beside, base: chapati tan, sauce: chunky red orange, toppings: [okra, meat]}
ingredients:
  - 450 g okra | petits, équeutés | small, stalks trimmed
  - 350 g beef | en cubes | cubed
  - 2 onion | hachés | chopped
  - 3 tbsp vegetable_oil
  - 3 tomato | râpées | grated
  - 1 tbsp tomato_paste
  - 600 ml water
  - 4 clove garlic | pilées | crushed
  - 1 tsp ground_coriander
  - 5 pita for_starch
  - salt
steps:
  - fr: Faites rouler les gombos 5 min dans l’huile chaude, jusqu’à ce qu’ils se tachent de brun, et sortez-les.
    en: Roll the okra in the hot oil for 5 min, until spotted with brown, and take them out.
  - fr: À leur place, colorez les oignons et le bœuf 10 min. Ajoutez l’eau et cuisez 45 min à couvert.
    en: In their place, brown the onions and beef for 10 min. Add the water and cook for 45 min with the lid on.
  - fr: Ajoutez les tomates, le concentré de tomate, du sel et les gombos. Laissez réduire 20 min en secouant la marmite, pour ne pas les ouvrir.
    en: Add the tomatoes, tomato purée, salt and the okra. Reduce for 20 min, shaking the pot so as not to split them.
  - fr: Glissez l’ail et la coriandre dans la sauce pour le dernier bouillon.
    en: Slip the garlic and coriander into the sauce for its last bubble.
  - fr: Servez avec le pain pita.
    en: Serve with the pitta.
    for_starch: true
