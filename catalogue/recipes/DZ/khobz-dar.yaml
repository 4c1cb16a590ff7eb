title: {fr: Khobz dar, en: Khobz dar}
aliases: [khobz eddar, khobz koucha, خبز الدار]
summary:
  fr: Pain de maison à la semoule, doré à l’œuf et piqué de nigelle, cuit pour le matin de l’Aïd.
  en: Home-baked semolina bread, glazed with egg and flecked with nigella, made for the morning of Eid.
type: breakfast
meals: [breakfast]
servings: 8
minutes: 140
frequency: sometimes
occasions: [eid_fitr]
keeps: 3
freezes: true
art: {vessel: basket, plating: pool, base: loaf caramel, toppings: [], finish: sesame}
ingredients:
  - 500 g fine_semolina
  - 350 ml milk | tiède | warm
  - 4 tbsp vegetable_oil
  - 2 egg
  - 1 sachet dried_yeast
  - 2 tsp nigella
  - 1 tbsp sesame_seeds
  - 1.5 tsp salt
steps:
  - fr: Mêlez la semoule à l’huile, puis ajoutez sel, levure, nigelle et la moitié des œufs.
    en: Mix the semolina with the oil, then add the salt, yeast, nigella and half the eggs.
  - fr: Faites absorber le lait en pétrissant 15 min du poing ; la pâte reste un peu collante. Laissez reposer 45 min à couvert.
    en: Knead in the milk with your fists over 15 min; the dough stays a little tacky. Leave, covered, for 45 min.
  - fr: Étalez-la sur 2 cm dans un moule rond chemisé et laissez monter 40 min.
    en: Press it 2 cm thick into a lined round tin and let it rise for 40 min.
  - fr: Lustrez avec le reste d’œuf, dessinez une rosace au couteau, parsemez de sésame et cuisez 28 min au four préchauffé à 190 °C.
    en: Brush with the remaining egg, score a rosette, scatter with the sesame and bake for 28 min in a preheated oven at 190 °C.
