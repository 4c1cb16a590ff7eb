title: {fr: Pilau de bœuf, en: Beef pilau}
aliases: [pilau ya nyama]
summary:
  fr: Riz bruni par les oignons caramélisés et les épices, sans lequel il n’y a pas de mariage swahili.
  en: Rice browned by caramelised onions and spices, without which there is no Swahili wedding.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 105
festive: true
frequency: everyday
occasions: [friday, eid_fitr, eid_adha, christmas, ceremony]
keeps: 1
freezes: true
goes_with: [ke-kachumbari]
art: {vessel: enamel, plating: crown, base: rice brown, toppings: [meat, tomato, onion purple]}
ingredients:
  - 750 g beef | en cubes | cubed
  - 1.3 l water
  - 4 red_onion | émincés | sliced
  - 5 tbsp vegetable_oil
  - 6 clove garlic | pilé | crushed
  - 25 g ginger | pilé | crushed
  - 2 tbsp pilau_masala
  - 500 g basmati_rice
  - 3 tomato
  - salt
steps:
  - fr: Faites bouillir le bœuf 45 min dans l’eau salée, à couvert. Égouttez-le en gardant le jus de cuisson.
    en: Boil the beef in the salted water, covered, for 45 min. Drain it, keeping the cooking liquid.
  - fr: "Faites frire les oignons dans l’huile 15 min, jusqu’au brun foncé : ce sont eux qui colorent le plat."
    en: Fry the onions in the oil for 15 min, to a deep brown; they give the dish its colour.
  - fr: Ajoutez l’ail, le gingembre, les épices à pilau et la viande, et faites rissoler 5 min.
    en: Add the garlic, ginger, pilau masala and meat, and fry for 5 min.
  - fr: Versez le riz lavé et une fois et demie son volume de jus, complété d’eau au besoin. Dès que la surface se troue, laissez cuire à couvert 15 min au feu le plus doux.
    en: Add the washed rice and one and a half times its volume of the liquid, topped up with water if needed. Once holes open on the surface, cook, covered, for 15 min on the lowest heat.
  - fr: Retournez délicatement et servez avec les tomates crues en fines tranches.
    en: Turn over gently and serve with the raw tomatoes, thinly sliced.
