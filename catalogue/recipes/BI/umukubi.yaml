title: {fr: Feuilles de haricot à l’huile de palme, en: Bean leaves in palm oil}
aliases: [umukubi]
summary:
  fr: Les jeunes feuilles cueillies dans le champ de haricots en attendant les gousses, avec des patates douces.
  en: Young leaves picked in the bean field while waiting for the pods, with sweet potatoes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: sometimes
keeps: 2
freezes: true
starch: {side: rw-ibijumba, dish: {fr: Feuilles de haricot à l’huile de palme, en: Bean leaves in palm oil}, alternatives: [rw-ubugali]}
art: {vessel: clay, plating: beside, base: tubers cream, sauce: leafy dark_green orange}
ingredients:
  - 500 g cowpea_leaves | ou jeunes feuilles de haricot | or young bean leaves
  - 500 ml water
  - 1 leek | émincé | sliced
  - 2 tomato | hachées | chopped
  - 3 tbsp palm_oil
  - 1.2 kg sweet_potato for_starch
  - salt
steps:
  - fr: Lavez les feuilles de niébé, serrez-les en bottes et coupez-les aussi fin que possible.
    en: Wash the cowpea leaves, grip them in bundles and cut them as fine as you can.
  - fr: Faites-les bouillir 25 min dans l’eau, jusqu’à ce qu’elles ne soient plus rêches.
    en: Boil them in the water for 25 min, until no longer rough.
  - fr: Pendant ce temps, pelez les patates douces et cuisez-les 25 min à couvert dans un fond d’eau.
    en: Meanwhile, peel the sweet potatoes and cook them under a lid in shallow water for 25 min.
    for_starch: true
  - fr: Ajoutez aux feuilles le poireau, les tomates, l’huile de palme et du sel, et laissez réduire 15 min, presque à sec.
    en: Add the leek, tomatoes, palm oil and salt to the leaves, and reduce for 15 min, until almost dry.
