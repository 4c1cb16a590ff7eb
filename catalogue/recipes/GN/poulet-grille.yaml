title: {fr: Poulet grillé et pommes sautées, en: Grilled chicken with sautéed potatoes}
summary:
  fr: Poulet au charbon sous une fondue de tomates, avec des pommes de terre sautées, pour les soirs de fête.
  en: Charcoal chicken under melted tomatoes, with sautéed potatoes, for festive evenings.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
frequency: sometimes
occasions: [eid_fitr, christmas]
keeps: 2
goes_with: [gn-loco, gn-djindjan]
art: {vessel: plate, plating: beside, base: tubers gold, sauce: chunky red, toppings: [drumstick brown, onion caramel]}
ingredients:
  - 1.1 kg chicken | en quarts | quartered
  - 4 spring_onion
  - 3 clove garlic
  - 2 bird_chilli optional
  - 1 lemon
  - 900 g potato
  - 4 tbsp vegetable_oil
  - 3 tomato | en dés | diced
  - 2 onion | émincés | sliced
  - salt
steps:
  - fr: Pilez les oignons verts, l’ail, les piments et du sel avec le jus du citron. Enduisez le poulet entaillé et laissez 30 min au frais.
    en: Pound the spring onions, garlic, chillies and salt with the lemon juice. Coat the slashed chicken and chill for 30 min.
  - fr: Grillez-le 40 min sur des braises modérées ou au four préchauffé à 210 °C, en le tournant souvent, jusqu’à ce que le jus soit clair près de l’os.
    en: Grill it over moderate embers or in a preheated 210 °C oven for 40 min, turning often, until the juices run clear at the bone.
  - fr: Pendant ce temps, faites bouillir les pommes de terre en quartiers 10 min, puis sautez-les 12 min dans l’huile. Retirez-les et faites tomber les tomates et les oignons 8 min dans la poêle.
    en: Meanwhile, boil the quartered potatoes for 10 min, then sauté them in the oil for 12 min. Take them out and cook down the tomatoes and onions in the pan for 8 min.
  - fr: Versez cette fondue sur le poulet et entourez-le de pommes de terre.
    en: Pour this over the chicken and surround it with the potatoes.
