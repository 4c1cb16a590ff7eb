title: {fr: Gourassa bel dama, en: Gurasa bel dama}
aliases: [gorraasa be dama, gurrasa, قراصة بالدمعة]
summary:
  fr: Épaisse crêpe de blé trempée d’un ragoût de bœuf à la cardamome, le déjeuner des bords du Nil nubien.
  en: A thick wheat pancake soaked in cardamom beef stew, lunch along the Nubian Nile.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
occasions: [friday]
keeps: 3
freezes: true
starch: {side: sd-gurasa, dish: {fr: Dama de bœuf, en: Beef dama}, alternatives: [eg-pain-baladi, sd-kisra, eg-roz-abyad]}
art: {vessel: enamel, plating: pool, base: flatbread cream, sauce: onion rust, toppings: [meat, chilli green]}
ingredients:
  - 450 g beef | en petits cubes | in small cubes
  - 4 onion | hachés | chopped
  - 4 tomato | mixées | blended
  - 3 clove garlic | pilées | crushed
  - 5 cardamom | gousses | pods
  - 1 cinnamon_stick
  - 3 tbsp vegetable_oil
  - 350 g wheat_flour for_starch
  - 1 tsp dried_yeast for_starch
  - 480 ml water for_starch | tiède | warm
  - 0.5 tsp salt for_starch | pour la pâte | for the batter
  - salt
steps:
  - fr: Battez la farine, la levure, l’eau et le sel mesuré en une pâte lourde, et laissez-la lever pendant la cuisson du ragoût.
    en: Beat the flour, yeast, water and measured salt into a heavy batter, and let it rise while the stew cooks.
    for_starch: true
  - fr: Faites compoter les oignons 15 min dans l’huile, puis ajoutez le bœuf, les tomates, la cardamome, la cannelle et du sel.
    en: Stew the onions in the oil for 15 min, then add the beef, tomatoes, cardamom, cinnamon and salt.
  - fr: Mouillez d’eau à hauteur et cuisez 1 h à couvert. Ajoutez l’ail quand la viande est tendre.
    en: Add water to cover and cook for 1 h with a lid. Add the garlic once the meat is tender.
  - fr: Étalez la pâte sur 1 cm dans une poêle antiadhésive et cuisez chaque crêpe 2 min par face.
    en: Spread the batter 1 cm thick in a non-stick pan and cook each pancake for 2 min a side.
    for_starch: true
  - fr: Posez-les dans les assiettes et versez le ragoût au milieu.
    en: Lay them on plates and pour the stew in the middle.
    for_starch: true
